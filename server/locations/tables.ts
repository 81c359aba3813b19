import type { Migration } from '../database/tables';

export const locationMigrations: Migration[] = [];

import type { Migration } from '../database/tables';

export const timelineMigrations: Migration[] = [];

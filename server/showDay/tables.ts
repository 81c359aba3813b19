import type { Migration } from '../database/tables';

export const showDayMigrations: Migration[] = [];

import type { Migration } from '../database/tables';

export const chatMigrations: Migration[] = [];

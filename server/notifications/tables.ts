import type { Migration } from '../database/tables';

export const notificationMigrations: Migration[] = [];

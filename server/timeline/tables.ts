import type { Migration } from '../database/tables';

export interface SheetRow {
  eventId: string;
  id: string;
  /** The event's revision that wrote it. */
  revision: number;
  /** A RememberedSheet. */
  data: string;
}

declare module '../database/tables' {
  interface Tables {
    importedSheets: SheetRow;
  }
}

export const timelineMigrations: Migration[] = [
  {
    name: 'timeline-1',
    statements: [
      `create table "importedSheets" (
        "eventId" text not null references events on delete cascade, id text not null,
        revision bigint not null, data text not null, primary key ("eventId", id))`,
    ],
  },
];

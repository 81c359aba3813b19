import type { Standing } from '../../utils/showDay/changeLog';
import type { Migration } from '../database/tables';

/** How far one member has followed the timeline. The numbers without "At" are revisions of the event. */
export interface ReceiptRow extends Standing {
  eventId: string;
  memberId: string;
  confirmedAt: number;
  /** The newest book that one of their devices has said it holds. It counts only within `epoch`. */
  stored: number;
  storedAt: number;
  epoch: string;
}

declare module '../database/tables' {
  interface Tables {
    timelineWrites: {
      eventId: string;
      revision: number;
      at: number;
      until: number;
      authorId: string | null;
      /** Its share of the log's limit. */
      weight: number;
      /** A list of Steps. */
      steps: string;
    };
    receipts: ReceiptRow;
    /** The last write that an event's members were sent a push for. */
    changePushes: { eventId: string; revision: number; at: number };
  }
}

export const showDayMigrations: Migration[] = [
  {
    name: 'show-day-1',
    statements: [
      `create table "timelineWrites" (
        "eventId" text not null references events on delete cascade, revision bigint not null,
        at bigint not null, until bigint not null, "authorId" text, weight integer not null,
        steps text not null, primary key ("eventId", revision))`,
      `create table receipts (
        "eventId" text not null references events on delete cascade, "memberId" text not null,
        joined bigint not null, "viewSince" bigint not null,
        confirmed bigint not null, "confirmedAt" bigint not null,
        stored bigint not null, "storedAt" bigint not null, epoch text not null,
        primary key ("eventId", "memberId"))`,
      `create table "changePushes" (
        "eventId" text primary key references events on delete cascade,
        revision bigint not null, at bigint not null)`,
    ],
  },
];

import type { Migration } from '../database/tables';

declare module '../database/tables' {
  interface Tables {
    messages: {
      eventId: string;
      seq: number;
      id: string;
      senderId: string;
      clientMsgId: string;
      text: string;
      /** An upload's file or a book document's. A document can be deleted later, so it is no foreign key. */
      attachmentFileId: string | null;
      sentAt: number;
    };
    /** The files that were uploaded for the chat, as opposed to the book's. */
    chatUploads: { fileId: string; eventId: string; uploaderId: string };
    chatReads: { eventId: string; userId: string; seq: number };
    /** Who has an account at Tencent. A row outlives its user until that account is deleted too. */
    tencentAccounts: { userId: string };
  }
}

export const chatMigrations: Migration[] = [
  {
    name: 'chat-1',
    statements: [
      `create table messages (
        "eventId" text not null references events on delete cascade, seq bigint not null, id text not null,
        "senderId" text not null, "clientMsgId" text not null, text text not null, "attachmentFileId" text,
        "sentAt" bigint not null, primary key ("eventId", seq), unique ("eventId", "senderId", "clientMsgId"))`,
      `create index messages_by_file on messages ("attachmentFileId") where "attachmentFileId" is not null`,
      `create table "chatUploads" (
        "fileId" text primary key references files on delete cascade,
        "eventId" text not null references events on delete cascade, "uploaderId" text not null)`,
      `create index chat_uploads_by_event on "chatUploads" ("eventId")`,
      `create table "chatReads" (
        "eventId" text not null references events on delete cascade,
        "userId" text not null references users on delete cascade,
        seq bigint not null, primary key ("eventId", "userId"))`,
      `create index chat_reads_by_user on "chatReads" ("userId")`,
      `create table "tencentAccounts" ("userId" text primary key)`,
    ],
  },
];

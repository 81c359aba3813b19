import type { Migration } from './tables';

export const coreMigration: Migration = {
  name: 'core-1',
  statements: [
    `create table users (
      id text primary key, email text not null unique, "emailProven" integer not null, "passwordHash" text,
      "displayName" text not null, phone text, "photoUrl" text, notifications text not null,
      "createdAt" bigint not null, "updatedAt" bigint not null)`,
    `create table sessions (
      "tokenHash" text primary key, "userId" text not null references users on delete cascade,
      "usedAt" bigint not null)`,
    `create index sessions_by_user on sessions ("userId")`,
    `create table "magicLinks" ("tokenHash" text primary key, email text not null, "expiresAt" bigint not null)`,
    `create table strikes (id text primary key, key text not null, "expiresAt" bigint not null)`,
    `create index strikes_by_key on strikes (key, "expiresAt")`,
    `create table events (
      id text primary key, epoch text not null, revision bigint not null,
      "ownerId" text not null references users, "inviteCode" text unique)`,
    `create index events_by_owner on events ("ownerId")`,
    `create table records (
      "eventId" text not null references events on delete cascade, kind text not null, id text not null,
      revision bigint not null, data text, primary key ("eventId", kind, id))`,
    `create index records_by_revision on records ("eventId", revision)`,
    `create table memberships (
      id text primary key, "eventId" text not null references events on delete cascade, "userId" text,
      status text not null, "invitedEmail" text, invitation text unique)`,
    `create index memberships_by_event on memberships ("eventId")`,
    `create index memberships_by_user on memberships ("userId")`,
    `create index memberships_by_email on memberships ("invitedEmail")`,
    `create table batches (
      "eventId" text not null references events on delete cascade, id text not null,
      "createdAt" bigint not null, undo text, undone integer not null, primary key ("eventId", id))`,
    `create table files (
      id text primary key, "eventId" text references events on delete cascade,
      name text not null, "mimeType" text not null, "sizeBytes" bigint not null)`,
    `create index files_by_event on files ("eventId")`,
    `create table jobs (
      id text primary key, kind text not null, payload text not null, version integer not null,
      "runAt" bigint not null, "lockedUntil" bigint not null, failures integer not null)`,
    `create index jobs_by_time on jobs ("runAt")`,
  ],
};

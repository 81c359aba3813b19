import type { FastifyBaseLogger } from 'fastify';
import type { Kysely } from 'kysely';
import type { BookStore } from './book/BookStore';
import type { Database } from './database/openDatabase';
import type { Tables } from './database/tables';
import type { Files } from './files/Files';
import type { Api } from './http/Api';
import type { Jobs } from './jobs/Jobs';
import type { Bus } from './live/Bus';
import type { Subscriptions } from './live/Subscriptions';
import type { Mailer } from './mail/Mailer';
import type { Environment, Settings } from './settings';

/** What every feature of a running server can reach. */
export interface Context {
  /** For a feature's own settings, through `readSettings`. */
  env: Environment;
  settings: Settings;
  /** The address in links, without a trailing slash. */
  publicUrl(): string;
  log: FastifyBaseLogger;
  now(): number;
  database: Database;
  db: Kysely<Tables>;
  books: BookStore;
  bus: Bus;
  live: Subscriptions;
  jobs: Jobs;
  mail: Mailer;
  files: Files;
  /** Runs when the server stops, after the last request and job and before the database closes. */
  onStop(work: () => unknown): void;
}

/** Adds its routes, observers and jobs. Runs once, before the server listens. */
export type Feature = (api: Api, context: Context) => void | Promise<void>;

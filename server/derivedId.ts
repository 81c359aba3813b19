import { createHash } from 'node:crypto';
import { asUuid } from '../utils/uuid';

/** The same UUID for the same parts, yet never one that a caller chose, which could be an account's or a file's. */
export const derivedId = (...parts: string[]): string =>
  asUuid(createHash('sha256').update(parts.join(' ')).digest('hex'));

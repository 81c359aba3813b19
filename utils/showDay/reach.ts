import type { ById } from '../model/book';
import type { Placement } from './baseline';

export type ReceiptState = 'unreached' | 'stored' | 'confirmed';

export interface Receipt {
  memberId: string;
  state: ReceiptState;
  /** Since when they have been in that state. For `unreached`, that is the first change that they lack. */
  since: string;
}

/** Who has the latest change. Only the owner is told. */
export interface Reach {
  at: string;
  authorId: string | null;
  /** When the first of its moments starts, or was to. */
  soonest: string;
  /** When the last of its moments is over, and nobody need be told any more. */
  until: string;
  momentCount: number;
  /** How the first of its moments were, by id; null for a new one. */
  before: ById<(Placement & { title: string; venueName: string | null }) | null>;
  receipts: Receipt[];
}

export interface ReachReply {
  /** The state of the book that this was worked out for. */
  cursor: string;
  /** When it was worked out, since a reply and a frame can overtake each other. */
  asOf: string;
  /** Null while no change that lies ahead concerns anyone. */
  latest: Reach | null;
}

declare module '../model/live' {
  interface Frames {
    receipts: { eventId: string } & ReachReply;
    /** This person said "Got it", perhaps on another device. */
    confirmed: { eventId: string; confirmed: string };
  }
}

export const countOf = ({ receipts }: Reach, state: ReceiptState): number =>
  receipts.filter((receipt) => receipt.state === state).length;

/** "21 of 24 confirmed the 18:30 change. 2 still hold the old times." */
export function describeReach(reach: Reach, when: string): string {
  const total = reach.receipts.length;
  const confirmed = countOf(reach, 'confirmed');
  const unreached = countOf(reach, 'unreached');
  const change = when.includes(',') ? `the change of ${when}` : `the ${when} change`;
  if (confirmed === total) return `Everyone confirmed ${change}.`;
  const rest =
    unreached > 0
      ? `${unreached} still ${unreached === 1 ? 'holds' : 'hold'} the old times.`
      : 'It is on everyone’s device.';
  return `${confirmed} of ${total} confirmed ${change}. ${rest}`;
}

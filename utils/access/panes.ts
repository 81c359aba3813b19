import type { Membership } from '../model/people';

const RULES = {
  contacts: ({ perms }) => perms.contacts !== 'none',
  venues: ({ perms }) => perms.venues !== 'none',
  documents: ({ perms }) => perms.documents !== 'none',
  timeline: ({ perms }) => perms.timeline !== 'none',
  schedule: ({ perms }) => perms.timeline !== 'none',
  tasks: ({ perms }) => perms.tasks !== 'none',
  chat: ({ canChat }) => canChat,
  map: ({ onMap }) => onMap,
  people: ({ role }) => role === 'owner',
} satisfies Record<string, (me: Membership) => boolean>;

export type PaneKey = keyof typeof RULES;

/** What this member's sidebar lists, in its order. */
export const panesOf = (me: Membership): PaneKey[] =>
  (Object.keys(RULES) as PaneKey[]).filter((pane) => RULES[pane](me));

import { useMemo } from 'react';
import { outboxStore } from '../lib/outbox/outbox';
import type { OutboxItem } from '../lib/outbox/OutboxItem';
import { useEventId } from './useBook';

export { discard, retry } from '../lib/outbox/outbox';
export type { OutboxItem };

/** What this event has waiting or failed, in the order of writing. */
export function useOutbox(kind?: OutboxItem['kind']): OutboxItem[] {
  const eventId = useEventId();
  const items = outboxStore((outbox) => outbox.items);
  return useMemo(
    () => items.filter((item) => item.eventId === eventId && (!kind || item.kind === kind)),
    [items, eventId, kind],
  );
}

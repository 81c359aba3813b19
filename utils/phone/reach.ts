export const REACH_KINDS = ['call', 'sms', 'whatsapp', 'email'] as const;
export type ReachKind = (typeof REACH_KINDS)[number];

export interface Reachable {
  phone?: string | null;
  whatsapp?: string | null;
  email?: string | null;
}

export interface Way {
  kind: ReachKind;
  /** The number in E.164, or the e-mail address. */
  target: string;
  url: string;
}

const WAYS: Record<ReachKind, { field: keyof Reachable; url(target: string): string }> = {
  call: { field: 'phone', url: (number) => `tel:${number}` },
  sms: { field: 'phone', url: (number) => `sms:${number}` },
  whatsapp: { field: 'whatsapp', url: (number) => `https://wa.me/${number.replace('+', '')}` },
  // An address may hold ? and &, which would otherwise start the mail's other fields.
  email: { field: 'email', url: (address) => `mailto:${address.replace(/[%?&#/=]/g, encodeURIComponent)}` },
};

/** Only the ways whose field is there. */
export const waysToReach = (person: Reachable, kinds: readonly ReachKind[] = REACH_KINDS): Way[] =>
  kinds.flatMap((kind) => {
    const target = person[WAYS[kind].field];
    return target ? [{ kind, target, url: WAYS[kind].url(target) }] : [];
  });

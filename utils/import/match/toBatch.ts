import { Refusal } from '../../model/errors';
import { LIMITS } from '../../model/limits';
import { GUEST_ROLES } from '../../model/people';
import type { Audience } from '../../model/records';
import { count } from '../../words';
import type { SourceReading } from '../readSource';
import type { Incoming, Stated } from './incoming';
import type { RememberedRow, RememberedSheet, SheetInput } from './memory';
import { asRemembered } from './mergeRow';
import { isTicked, titleDigest, type Decisions, type Plan } from './planImport';

export interface ImportBatch {
  batchId: string;
  create: (Partial<Stated & Audience> & { id: string })[];
  update: (Partial<Stated> & { id: string; updatedAt: string })[];
  delete: string[];
  sheet: SheetInput;
}

interface Confirmed {
  name: string;
  reading: SourceReading;
  plan: Plan;
  ticks: Decisions;
  /** Who sees the added moments. */
  audience: Audience;
  /** The sheet that this is a new version of, among all that the event has. */
  sheet: RememberedSheet | null;
  sheets: RememberedSheet[];
}

const only = <T extends object>(fields: T, keep: (value: unknown) => boolean) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => keep(value))) as T;

const remember = ({ fields, key }: Incoming, id: string): RememberedRow =>
  only({ ...asRemembered(fields), id, key: key ?? undefined }, (value) => value !== undefined);

/** The one request that applies the ticked lines and remembers the file. */
export function toBatch(confirmed: Confirmed, newId: () => string): ImportBatch {
  const { reading, plan, ticks, audience, sheet, sheets, name } = confirmed;
  const batch: Omit<ImportBatch, 'sheet'> = { batchId: newId(), create: [], update: [], delete: [] };
  const rows: RememberedRow[] = [];
  const isForEveryone = GUEST_ROLES.every((role) => audience.visibleRoles.includes(role));

  for (const line of plan.lines) {
    const ticked = isTicked(line, ticks);
    if (line.kind === 'added') {
      // An unticked row is remembered too, under an id that no moment has, and so stays unticked.
      const id = newId();
      rows.push(remember(line.incoming, id));
      const filled = only(line.incoming.fields, (value) => value != null && value !== false);
      if (ticked) batch.create.push({ id, ...filled, ...(!isForEveryone && audience) });
    } else if (line.kind === 'removed') {
      // One that the producer chose to keep is forgotten, and counts as added by hand from now on.
      if (ticked) batch.delete.push(line.moment.id);
      else if (ticks[line.id] === undefined) rows.push({ ...line.was, heldBack: true });
    } else {
      const { moment, was, changes, incoming } = line;
      if (ticked) batch.update.push({ id: moment.id, updatedAt: moment.updatedAt, ...changes });
      // An unticked change leaves the earlier version in memory, and is offered again next time.
      if (ticked || line.kind === 'unchanged')
        rows.push({ ...(was ?? { kept: true }), ...remember(incoming, moment.id), heldBack: undefined });
      else if (was) rows.push(was);
    }
  }

  if (batch.create.length + batch.update.length + batch.delete.length > LIMITS.batchChanges) {
    const limit = count(LIMITS.batchChanges, 'change');
    throw new Refusal('too_large', `An import can make at most ${limit}. Untick some, then import again.`);
  }
  const whole = {
    ...batch,
    sheet: {
      id: sheet?.id ?? newId(),
      name: name.slice(0, 255),
      worksheet: reading.worksheet,
      dateOrder: reading.dateOrder,
      firstDay: reading.chosenDay,
      columns: reading.columns.map((column, index) => ({
        name: column.name,
        field: reading.mapping[index] ?? null,
      })),
      rows: [...rows, ...plan.carried],
      unread: reading.errors.map(({ title }) => titleDigest(title)),
      ...audience,
      basedOn: Math.max(0, ...sheets.map(({ revision }) => revision)),
    },
  };
  if (new TextEncoder().encode(JSON.stringify(whole)).length > LIMITS.batchBytes) {
    const limit = `${LIMITS.batchBytes / 2 ** 20} MB`;
    throw new Refusal('too_large', `These changes exceed ${limit}. Leave the notes out, or import in parts.`);
  }
  return whole;
}

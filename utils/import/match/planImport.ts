import type { Moment } from '../../model/records';
import type { LeftRow } from '../reading';
import type { SourceReading } from '../readSource';
import { plainName, type Incoming, type Stated, type Timeline } from './incoming';
import { digest, type RememberedRow, type RememberedSheet } from './memory';
import { mergeRow, type Merge } from './mergeRow';
import { pairRows, type Doubt, type Known, type Pair } from './pairRows';

interface Line {
  /** Stays the same while answers and ticks change. */
  id: string;
  /** Why the line starts unticked, or needs a second look. */
  caution: string | null;
  startsTicked: boolean;
}

export type PlanLine = Line &
  (
    | { kind: 'added'; incoming: Incoming }
    | ({
        kind: 'moved' | 'changed' | 'unchanged';
        incoming: Incoming;
        moment: Moment;
        was?: RememberedRow;
      } & Merge)
    | { kind: 'removed'; moment: Moment; was: RememberedRow }
  );

export interface Question {
  id: string;
  doubt: Doubt;
  incoming: Incoming;
  moment: Moment;
}

/** By question: whether the row is that moment. By line: whether it is ticked. Absent until the producer says. */
export type Decisions = Readonly<Record<string, boolean>>;

/** The costly half of a plan, which answers and ticks do not change. */
export interface Comparison {
  timeline: Timeline;
  incoming: Incoming[];
  pairs: Map<Incoming, Pair>;
  /** Earlier rows that the file no longer has, and those of them that it may have but cannot be read. */
  gone: Known[];
  spared: RememberedRow[];
  questions: Question[];
  errors: LeftRow[];
  /** A row that cannot be read and is not known by its title, so it could be any moment. */
  strangeError: LeftRow | undefined;
}

export interface Plan {
  lines: PlanLine[];
  /** Remembered rows that stay as they are. */
  carried: RememberedRow[];
}

export const titleDigest = (title: string): string => digest(plainName(title));

const questionId = ({ index }: Incoming, known: Known) => `row ${index} is ${known.id}`;

export function compare(
  incoming: Incoming[],
  { kind, errors, skipped }: SourceReading,
  sheet: RememberedSheet | null,
  timeline: Timeline,
): Comparison {
  const marksOf = ({ title, key }: LeftRow) => [titleDigest(title), ...(key ? [digest(key)] : [])];
  const knownMarks = ({ was }: Known) => (was ? [titleDigest(was.title), ...(was.key ? [was.key] : [])] : []);
  const unread = new Set([...errors, ...skipped].flatMap(marksOf));
  const isSpared = (known: Known) => knownMarks(known).some((mark) => unread.has(mark));

  const { pairs, unpaired } = pairRows(incoming, sheet?.rows ?? [], timeline, kind === 'calendar', isSpared);
  const familiar = new Set([...(sheet?.unread ?? []), ...unpaired.flatMap(knownMarks)]);
  return {
    timeline,
    incoming,
    pairs,
    gone: unpaired.filter((known) => !isSpared(known)),
    spared: unpaired.filter(isSpared).flatMap(({ was }) => was ?? []),
    questions: incoming.flatMap((row) => {
      const { doubt, known } = pairs.get(row) ?? {};
      return doubt && known?.moment
        ? [{ id: questionId(row, known), doubt, incoming: row, moment: known.moment }]
        : [];
    }),
    errors,
    strangeError: errors.find((error) => !error.title || !marksOf(error).some((mark) => familiar.has(mark))),
  };
}

const kindOf = (changes: Partial<Stated>) =>
  'startsAt' in changes ? 'moved' : Object.keys(changes).length > 0 ? 'changed' : 'unchanged';

/** What the import would do. A row whose question has no answer yet is in no line. */
export function planImport(comparison: Comparison, answers: Decisions): Plan {
  const { timeline, incoming, pairs, errors, strangeError } = comparison;
  const lines: PlanLine[] = [];
  const gone = [...comparison.gone];
  const carried = [...comparison.spared];

  for (const row of incoming) {
    const id = `row ${row.index}`;
    const pair = pairs.get(row);
    const isSame = pair?.doubt ? answers[questionId(row, pair.known)] : pair !== undefined;
    if (isSame === undefined) continue;
    if (pair?.known.moment && isSame) {
      const { moment, was } = pair.known;
      const merge = mergeRow(row, was, moment, timeline);
      const caution = merge.overwrites ? 'Replaces an edit made in the app' : null;
      lines.push({
        id,
        kind: kindOf(merge.changes),
        incoming: row,
        moment,
        was,
        ...merge,
        caution,
        startsTicked: true,
      });
    } else {
      if (pair && !isSame) gone.push(pair.known);
      const caution = isSame ? 'Left out or deleted earlier' : null;
      lines.push({ id, kind: 'added', incoming: row, caution, startsTicked: !isSame });
    }
  }

  for (const { moment, was } of gone) {
    if (!moment || !was || was.kept) continue;
    const suspect = strangeError ?? (was.heldBack ? errors[0] : undefined);
    const caution = suspect ? `May be line ${suspect.line}, which could not be read` : null;
    lines.push({ id: moment.id, kind: 'removed', moment, was, caution, startsTicked: !caution });
  }
  return { lines, carried };
}

export const isTicked = (line: PlanLine, ticks: Decisions): boolean =>
  line.kind !== 'unchanged' && (ticks[line.id] ?? line.startsTicked);

import { randomUUID } from 'node:crypto';
import { EVERYONE } from '../../../utils/access/audience';
import { toIncoming } from '../../../utils/import/match/incoming';
import { compare, isTicked, planImport } from '../../../utils/import/match/planImport';
import { recallChoices, recallSheet } from '../../../utils/import/match/recall';
import { toBatch } from '../../../utils/import/match/toBatch';
import { openFile } from '../../../utils/import/openSource';
import { readSource } from '../../../utils/import/readSource';
import { noPause, WEEKEND } from './support';

/** Takes a file through the steps of the preview. `answer` is given to every question, `ticks` go by title. */
export async function preview(
  text,
  timeline,
  sheets,
  { name = 'run.csv', answer, ticks = {}, ...choices } = {},
) {
  const source = await openFile(new TextEncoder().encode(text), noPause);
  const reading = await readSource(source, timeline.event, choices, noPause, (layout, worksheet) =>
    recallChoices(layout, worksheet, name, sheets),
  );
  const incoming = toIncoming(reading.rows, timeline);
  const sheet = recallSheet(incoming, reading, name, sheets, timeline.event.timeZone);
  const comparison = compare(incoming, reading, sheet, timeline);
  const plan = planImport(comparison, Object.fromEntries(comparison.questions.map(({ id }) => [id, answer])));
  const titleOf = (line) => (line.incoming?.fields ?? line.moment).title;
  const byLine = Object.fromEntries(plan.lines.map((line) => [line.id, ticks[titleOf(line)]]));
  const confirmed = {
    reading,
    plan,
    ticks: byLine,
    audience: EVERYONE,
    sheet,
    sheets,
    name,
  };
  return {
    reading,
    plan,
    batch: toBatch(confirmed, randomUUID),
    /** Questions, then each line that is not unchanged, in brackets if it is unticked. */
    shown: [
      ...comparison.questions.map(({ doubt, moment }) => `${doubt}? ${moment.title}`),
      ...plan.lines
        .filter((line) => line.kind !== 'unchanged')
        .map((line) =>
          isTicked(line, byLine) ? `${line.kind} ${titleOf(line)}` : `(${line.kind} ${titleOf(line)})`,
        ),
    ],
  };
}

const BLANK = {
  endsAt: null,
  allDay: false,
  isKey: false,
  remindMinutesBefore: 10,
  venueId: null,
  track: null,
  note: null,
  updatedAt: WEEKEND.startAt,
};

/** A timeline in memory, for the rules alone. The backend's tests run the same previews against the real one. */
export function newProducer(event = WEEKEND) {
  const timeline = { event: { ...event, name: 'Spring Gala' }, moments: {}, venues: {} };
  let sheets = [];
  const put = (fields) => {
    const id = fields.id ?? randomUUID();
    return (timeline.moments[id] = { ...BLANK, ...timeline.moments[id], ...fields, id });
  };
  const named = (title) => Object.values(timeline.moments).find((moment) => moment.title === title);
  const look = (text, options) => preview(text, timeline, sheets, options);

  async function take(text, options) {
    const { batch, shown } = await look(text, options);
    const sent = JSON.parse(JSON.stringify(batch));
    for (const fields of [...sent.create, ...sent.update]) put(fields);
    for (const id of sent.delete) delete timeline.moments[id];
    sheets = [
      { ...sent.sheet, revision: sent.sheet.basedOn + 1 },
      ...sheets.filter(({ id }) => id !== sent.sheet.id),
    ];
    return shown;
  }
  return { timeline, put, named, look, take, edit: (title, fields) => put({ ...named(title), ...fields }) };
}

import { fold } from '../../words';
import { FIELDS, type Field, type Mapping } from './fields';

/** English, French, German and Spanish, folded. Where two columns could be a field, the earlier word wins. */
const WORDS: Record<Field, string> = {
  title: `title, titre, titel, titulo, moment, activity, item, agenda item, session, event, subject, summary,
    what, what happens, whats happening, segment, element, action, task, topic, talk, programme, program, agenda,
    intitule, activite, evenement, objet, sujet, quoi, libelle, sequence, deroule, deroulement, etape,
    programmpunkt, aktivitat, aktivitaet, veranstaltung, betreff, was, thema, bezeichnung, aktion, ablauf,
    programm, ereignis, aufgabe, actividad, evento, asunto, sesion, momento, que, acto, tarea, tema, programa,
    name, nom, nombre, act, artist, performance, description, beschreibung, descripcion, inhalt, cue, details`,
  date: `date, start date, date start, begin date, from date, datum, fecha, date debut, startdatum, beginnt am,
    fecha inicio, fecha comienzo, day date, day, jour, tag, dia, weekday, wochentag`,
  start: `start, start time, time start, starts, begin, begins, beginning, from, time from, debut, heure debut,
    beginn, startzeit, beginnt um, anfang, von, uhrzeit von, inicio, hora inicio, comienzo, hora comienzo, desde,
    start date time, start datetime, time, times, time slot, timeslot, timing, timings, date time, datetime,
    start end, from to, heure, heures, horaire, horaires, date heure, uhrzeit, zeit, datum uhrzeit, von bis,
    hora, horario, fecha hora, hour, when, quand, wann, cuando, slot, de, time in, call time`,
  end: `end, end time, time end, ends, finish, finish time, finishes, ending, until, till, to, time to, stop,
    end date time, end datetime, fin, heure fin, jusqua, ende, endzeit, endet um, bis, uhrzeit bis, hora fin,
    final, hora final, hasta, termino, hora termino, finalizacion, hora finalizacion, time out`,
  endDate: `end date, date end, finish date, to date, date fin, enddatum, endet am, fecha fin, fecha final,
    fecha finalizacion`,
  duration: `duration, length, dur, run time, running time, runtime, duree, dauer, lange, duracion, minutes,
    mins, min, minuten, minutos`,
  allDay: `all day, allday, journee entiere, toute journee, ganztagig, ganztagiges ereignis, todo dia`,
  key: `key, key moment, is key, important, highlight, milestone, cle, moment cle, temps fort, wichtig,
    schlusselmoment, hohepunkt, clave, momento clave, importante, destacado`,
  venue: `venue, location, place, where, site, lieu, emplacement, endroit, ou, ort, veranstaltungsort, wo,
    standort, lugar, ubicacion, donde, sede`,
  track: `track, stage, room, hall, area, space, salle, scene, espace, raum, buhne, buehne, saal, sala, salon,
    escenario, espacio`,
  note: `note, notes, comment, comments, remark, remarks, remarque, remarques, commentaire, commentaires, notiz,
    notizen, bemerkung, bemerkungen, anmerkung, anmerkungen, hinweis, hinweise, kommentar, nota, notas,
    comentario, comentarios, observaciones, description, details, beschreibung, descripcion, detalles, info`,
  reminder: `reminder, remind, remind before, reminder before, alert, rappel, erinnerung, recordatorio, aviso`,
  id: `id, uid, ref, reference, identifiant, kennung, referencia, identificador`,
};

/** These name what any column is about ("Session title", "Duration in minutes"), so they may be left off. */
const QUALIFIERS =
  /\b(event|session|activity|item|talk|cue|show|set|slot|segment|performance|name|planned|scheduled|expected|estimated|local|approx|est|prevue?|prevista|geplanter?|at|in|minutes?|mins?|hours|hrs)\b/g;

const MEANINGS = new Map<string, { field: Field; rank: number }[]>();
for (const field of FIELDS) {
  WORDS[field].split(/,\s+/).forEach((word, rank) => {
    MEANINGS.set(word, [...(MEANINGS.get(word) ?? []), { field, rank }]);
  });
}

const squeeze = (text: string) => text.replace(/ +/g, ' ').trim();

function meaningsOf(header: string): { field: Field; rank: number }[] {
  if (!header || header.length > 80) return [];
  const words = fold(header.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/\b[ld]['’]|['’]/g, '');
  const plain = (text: string) =>
    squeeze(text.replace(/[^a-z0-9]+/g, ' ').replace(/ (de|du|del|la|el|of|the|and|et|und|y)(?= )/g, ''));
  const bare = plain(words.replace(/[([].*/s, ''));
  const readings = [
    plain(words),
    plain(fold(header)),
    bare,
    squeeze(bare.replace(QUALIFIERS, '')),
    plain(words.replace(/[/\n].*/s, '')),
  ];
  for (const [looseness, reading] of readings.entries()) {
    const meanings = MEANINGS.get(reading);
    // "Session title" says more than "Name", and less than "Title".
    if (meanings) return meanings.map(({ field, rank }) => ({ field, rank: rank + looseness / 10 }));
  }
  return [];
}

/** Gives each field its best column among those that `suits` accepts. */
export function mapHeaders(headers: string[], suits = (_column: number, _field: Field) => true): Mapping {
  const mapping: Mapping = headers.map(() => null);
  const meanings = headers.flatMap((header, column) => meaningsOf(header).map((it) => ({ ...it, column })));
  meanings.sort((a, b) => a.rank - b.rank);
  for (const field of FIELDS) {
    const free = meanings.filter(
      (it) => it.field === field && !mapping[it.column] && suits(it.column, field),
    );
    const taken = field === 'note' ? free : free.slice(0, 1);
    for (const { column } of taken) mapping[column] = field;
  }
  return mapping;
}

/** How many different fields the cells name. */
export const headerScore = (cells: string[]): number => new Set(mapHeaders(cells).filter(Boolean)).size;

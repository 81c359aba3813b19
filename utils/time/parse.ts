const INSTANT =
  /^(\d{4}-\d\d-\d\d)T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** Whether this is a real `YYYY-MM-DD` from 1900 to 2199. `Date.parse` alone accepts 30 February. */
export function isDay(text: string): boolean {
  if (!/^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const date = Number(text.slice(8));
  return date <= 28 || new Date(`${text}T00:00:00Z`).getUTCDate() === date;
}

export const isClock = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

/** The instant in UTC with milliseconds, or null when the text is not ISO 8601 with an offset. */
export function parseInstant(text: string): string | null {
  const day = INSTANT.exec(text)?.[1];
  if (!day || !isDay(day)) return null;
  return text.length === 24 && text.endsWith('Z') ? text : new Date(text).toISOString();
}

export function isTimeZone(name: string | undefined): boolean {
  if (name === undefined) return true;
  // Newer engines also accept a bare offset, which older devices could not show.
  if (!/^[A-Za-z]/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

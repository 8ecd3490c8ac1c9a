// A formatter is slow to make. Zone names ignore case, so the map holds a few hundred at most.
const dayFormats = new Map<string, Intl.DateTimeFormat>();

function dayFormat(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  // Swedish dates are written as ISO 8601 writes them.
  const format = dayFormats.get(key) ?? new Intl.DateTimeFormat("sv-SE", { timeZone });
  dayFormats.set(key, format);
  return format;
}

/** The calendar day, as YYYY-MM-DD, that an instant falls on in a time zone. */
export function calendarDay(instant: Date, timeZone: string): string {
  return dayFormat(timeZone).format(instant);
}

/** Named zones only: PostgreSQL reads a bare offset such as +01:00 with the opposite sign. */
export function isTimeZone(name: string): boolean {
  if (!/^[a-z]/i.test(name)) return false;
  try {
    dayFormat(name);
    return true;
  } catch {
    return false;
  }
}

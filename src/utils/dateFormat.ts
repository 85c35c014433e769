/**
 * Dates and times in a venue's time zone. A `timestamp` is an instant, a `date`
 * is "YYYY-MM-DD" and a `time` is "HH:mm". Conversion uses only the
 * Intl.DateTimeFormat options that Hermes implements.
 */
type Timestamp = string | number | Date;

const FORMATS = {
  time: {hour: 'numeric', minute: '2-digit'},
  weekday: {weekday: 'long'},
  shortWeekday: {weekday: 'short'},
  day: {weekday: 'long', month: 'short', day: 'numeric'},
  shortDay: {weekday: 'short', month: 'short', day: 'numeric'},
  month: {month: 'short'},
  dayOfMonth: {day: 'numeric'},
  monthDay: {month: 'short', day: 'numeric'},
  full: {month: 'short', day: 'numeric', year: 'numeric'},
  numericDate: {year: 'numeric', month: '2-digit', day: '2-digit'},
  numericTime: {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMATS;

// Constructing a formatter costs far more than using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatTimestamp(
  timestamp: Timestamp,
  formatName: FormatName,
  timeZone: string | undefined,
): string {
  const key = `${formatName} ${timeZone}`;
  const formatter =
    formatterCache.get(key) ??
    new Intl.DateTimeFormat('en-US', {...FORMATS[formatName], timeZone});
  formatterCache.set(key, formatter);
  // Some ICU versions put U+202F, which Poppins lacks, before "AM".
  return formatter.format(new Date(timestamp)).replace(/\s/g, ' ');
}

/** Returns "2:00 PM". An undefined `timeZone` is the device's. */
export function formatTime(
  timestamp: Timestamp,
  timeZone: string | undefined,
): string {
  return formatTimestamp(timestamp, 'time', timeZone);
}

/** Returns "Sat 2:00 PM". */
export function formatDayAndTime(
  timestamp: Timestamp,
  timeZone: string | undefined,
): string {
  return `${formatTimestamp(timestamp, 'shortWeekday', timeZone)} ${formatTime(timestamp, timeZone)}`;
}

/** Returns "8:00 AM" for "08:00". */
export function formatTimeOfDay(time: string): string {
  return formatTime(`1970-01-01T${time}Z`, 'UTC');
}

/** Returns "Saturday, Jun 12" by default. */
export function formatDate(
  date: string,
  formatName: FormatName = 'day',
): string {
  return formatTimestamp(date, formatName, 'UTC');
}

/** Returns "Jun 12", "Jun 12–13" or "May 31–Jun 1". */
export function formatDateRange(startDate: string, endDate: string): string {
  const start = formatDate(startDate, 'monthDay');
  if (startDate === endDate) {
    return start;
  }
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  return `${start}–${formatDate(endDate, isSameMonth ? 'dayOfMonth' : 'monthDay')}`;
}

/** Adds the year unless it is the current one, which distinguishes the editions of an annual event. */
export function formatEventDates(startDate: string, endDate: string): string {
  const year = Number(endDate.slice(0, 4));
  const dateRange = formatDateRange(startDate, endDate);
  return year === new Date().getFullYear()
    ? dateRange
    : `${dateRange}, ${year}`;
}

/** Returns the date of `timestamp` in `timeZone`. */
export function getLocalDate(
  timestamp: Timestamp,
  timeZone: string | undefined,
): string {
  const [month, day, year] = formatTimestamp(
    timestamp,
    'numericDate',
    timeZone,
  ).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the time of `timestamp` in `timeZone`. */
export function getLocalTime(timestamp: Timestamp, timeZone: string): string {
  return formatTimestamp(timestamp, 'numericTime', timeZone);
}

function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const date = getLocalDate(epochMs, timeZone);
  return Date.parse(`${date}T${getLocalTime(epochMs, timeZone)}Z`) - epochMs;
}

/** Returns the RFC 3339 timestamp of `date` and `time` in `timeZone`. */
export function createTimestamp(
  date: string,
  time: string,
  timeZone: string,
): string {
  const localMs = Date.parse(`${date}T${time}Z`);
  // The second pass corrects the offset on a day with a daylight saving change.
  const estimateMs = localMs - getUtcOffsetMs(localMs, timeZone);
  const epochMs = localMs - getUtcOffsetMs(estimateMs, timeZone);
  return new Date(epochMs).toISOString().replace('.000Z', 'Z');
}

/** Returns "1:12 PM" on the day of `now` and "Jun 12, 1:12 PM" otherwise, in the device's time zone. */
export function formatPastTime(timestamp: Timestamp, now: Timestamp): string {
  const date = getLocalDate(timestamp, undefined);
  const time = formatTime(timestamp, undefined);
  return date === getLocalDate(now, undefined)
    ? time
    : `${formatDate(date, 'monthDay')}, ${time}`;
}

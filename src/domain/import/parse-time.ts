import type { LocalTime } from '../time/zoned-timestamp';

export interface ClockTime {
  time: LocalTime;
  seconds: number;
  /** `Z` or `±HH:mm`, if the text states one. */
  offset?: string;
}

const CLOCK_PATTERN =
  /^(\d{1,2})(?:[:.h](\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m\.?)?/i;
const OFFSET_PATTERN = /^(?:utc|gmt)?([+-])(0?\d|1[0-4]):?([0-5]\d)?$/i;
const UTC_PATTERN = /^(?:z|utc|gmt)$/i;
const HEADER_OFFSET_PATTERN = /\b(?:utc|gmt)[\d:+-]*/i;
// The time starts at the first number that a colon or an AM/PM marker follows.
const DATE_TIME_PATTERN = /^(.*?\d\.?)(?:T|[\s,]+(?:at\s+)?)(\d{1,2}(?::\d\d|\s*[ap]\.?m\b).*)$/i;

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

function parseOffset(text: string): string | undefined {
  if (UTC_PATTERN.test(text)) return 'Z';
  const [, sign, hours, minutes = '00'] = OFFSET_PATTERN.exec(text) ?? [];
  return hours === undefined ? undefined : `${sign}${padNumber(hours)}:${minutes}`;
}

/** Returns the UTC offset that a column name such as "Time (UTC)" states. */
export function parseHeaderOffset(headerCell = ''): string | undefined {
  return parseOffset(HEADER_OFFSET_PATTERN.exec(headerCell)?.[0] ?? '');
}

/** Reads "8:05", "08.05", "8:05:40 PM", "8 pm" and "08:05:40.123+01:00". */
export function parseClockTime(text: string): ClockTime | undefined {
  const [clockText = '', hourText, minuteText, secondText = '0', meridiem] =
    CLOCK_PATTERN.exec(text) ?? [];
  if (minuteText === undefined && meridiem === undefined) return undefined;

  const statedHour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  const seconds = Number(secondText);
  if (statedHour > (meridiem ? 12 : 23) || minute > 59 || seconds > 59) return undefined;

  const offsetText = text.slice(clockText.length).trim();
  const offset = offsetText === '' ? undefined : parseOffset(offsetText);
  if (offsetText !== '' && offset === undefined) return undefined;

  const meridiemHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (statedHour % 12) + meridiemHours : statedHour;
  return { time: `${padNumber(hour)}:${padNumber(minute)}`, seconds, offset };
}

/** `timeText` is empty if `text` holds only a date. */
export function splitDateAndTime(text: string): { dateText: string; timeText: string } {
  const match = DATE_TIME_PATTERN.exec(text);
  return { dateText: match?.[1] ?? text, timeText: match?.[2] ?? '' };
}

import type { DateOrder, DateParser } from './date-parser';
import { parseClockTime, splitDateAndTime } from './parse-time';
import { SkippedRowError } from './skipped-rows';
import { MS_PER_DAY, MS_PER_SECOND } from '../time/duration';
import {
  resolveWallClockMs,
  toUtcTimestamp,
  toZonedTimestamp,
  type ZonedTimestamp,
} from '../time/zoned-timestamp';

export interface RowTime {
  occurredAt: ZonedTimestamp;
  /** The time as the file states it, so that a derived id is equal in every device time zone. */
  key: string;
}

const DEFAULT_TIME = '12:00';
const UNIX_TIME_PATTERN = /^1\d{9}(?:\d{3})?$/;
const UNIX_MS_DIGIT_COUNT = 13;
const SERIAL_DATE_PATTERN = /^[3-5]\d{4}([.,]\d+)?$/;
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Rewrites a spreadsheet's serial number, whose fraction is the time of day, as ISO 8601. */
function expandSerialDate(text: string): string {
  const match = SERIAL_DATE_PATTERN.exec(text);
  if (!match) return text;
  const secondCount = Math.round((Number(text.replace(',', '.')) * MS_PER_DAY) / MS_PER_SECOND);
  const timestamp = toUtcTimestamp(SERIAL_DATE_EPOCH_MS + secondCount * MS_PER_SECOND);
  return timestamp.slice(0, match[1] ? 19 : 10);
}

function createInstantTime(epochMs: number, timeZone: string): RowTime {
  return { occurredAt: toZonedTimestamp(epochMs, timeZone), key: String(epochMs) };
}

/** Combines the date, time and time zone cells of a row. */
export class TimestampReader {
  private readonly timesByCells = new Map<string, RowTime>();

  constructor(
    private readonly dateParser: DateParser,
    private readonly dateOrder: DateOrder,
    private readonly defaultTimeZone: string,
    private readonly headerOffset: string | undefined,
  ) {}

  /** Throws SkippedRowError if a cell is unreadable. Only `dateCell` is required. */
  readTime(dateCell: string, timeCell: string, timeZoneCell: string): RowTime {
    const cacheKey = `${dateCell}\n${timeCell}\n${timeZoneCell}`;
    const cachedTime = this.timesByCells.get(cacheKey);
    if (cachedTime) return cachedTime;
    try {
      const rowTime = this.combineCells(dateCell, timeCell, timeZoneCell || this.defaultTimeZone);
      this.timesByCells.set(cacheKey, rowTime);
      return rowTime;
    } catch (error) {
      // The type of error that Intl throws for an unknown time zone differs between platforms.
      if (error instanceof SkippedRowError || timeZoneCell === '') throw error;
      throw new SkippedRowError('Time zone can’t be read', timeZoneCell);
    }
  }

  private combineCells(dateCell: string, timeCell: string, timeZone: string): RowTime {
    if (dateCell === '') throw new SkippedRowError('No date');
    if (UNIX_TIME_PATTERN.test(dateCell))
      return createInstantTime(Number(dateCell.padEnd(UNIX_MS_DIGIT_COUNT, '0')), timeZone);

    // A spreadsheet that writes the date as a serial number writes the time as a fraction of a day.
    if (SERIAL_DATE_PATTERN.test(dateCell) && DAY_FRACTION_PATTERN.test(timeCell))
      return this.combineCells(dateCell + timeCell.slice(1), '', timeZone);

    const { dateText, timeText } = splitDateAndTime(expandSerialDate(dateCell));
    const readings = this.dateParser.parseDate(dateText);
    const date = readings[this.dateOrder] ?? readings.dayFirst ?? readings.monthFirst;
    if (!date) throw new SkippedRowError('Date can’t be read', dateCell);

    const clockText = timeCell || timeText;
    const clockTime = parseClockTime(clockText || DEFAULT_TIME);
    if (!clockTime) throw new SkippedRowError('Time can’t be read', clockText);

    const { time, seconds } = clockTime;
    const offset = clockText === '' ? undefined : (clockTime.offset ?? this.headerOffset);
    const wallClockText = `${date}T${time}:${String(seconds).padStart(2, '0')}`;
    if (offset === 'Z') return createInstantTime(Date.parse(`${wallClockText}Z`), timeZone);
    if (offset)
      return {
        occurredAt: wallClockText + offset,
        key: String(Date.parse(wallClockText + offset)),
      };
    const epochMs = resolveWallClockMs(date, time, timeZone) + seconds * MS_PER_SECOND;
    return { occurredAt: toZonedTimestamp(epochMs, timeZone), key: wallClockText };
  }
}

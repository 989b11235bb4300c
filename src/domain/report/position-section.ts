import { mean } from 'd3-array';

import { formatValueExtent } from './format-values';
import { MISSING_VALUE_TEXT, type ReportRow, type ReportTable } from './report-table';
import type { Entry } from '../entries/entry';
import { joinTextParts } from '../entries/entry-text';
import { groupItems } from '../lists/group-items';
import { formatBloodPressure, POSITION_LABELS, positionSchema } from '../vitals/measurements';
import type { VitalsEntry } from '../vitals/vitals-entry';

const READING_FIELDS = ['heartRate', 'systolic', 'diastolic'] as const;

type ReadingField = (typeof READING_FIELDS)[number];

export function computeAverageReading(
  entries: readonly VitalsEntry[],
  field: ReadingField,
): number | undefined {
  const average = mean(entries, (entry) => entry[field]);
  return average === undefined ? undefined : Math.round(average);
}

export function formatAveragePressure(entries: readonly VitalsEntry[]): string {
  const systolic = computeAverageReading(entries, 'systolic');
  const diastolic = computeAverageReading(entries, 'diastolic');
  return formatBloodPressure({ systolic, diastolic }) ?? '';
}

function formatReadingExtents(entries: readonly VitalsEntry[]): string {
  const [heartRateText, ...pressureTexts] = READING_FIELDS.map((field) =>
    formatValueExtent(entries.map((entry) => entry[field])),
  );
  const pressureText = pressureTexts.map((text) => text || MISSING_VALUE_TEXT).join(' / ');
  return joinTextParts([
    heartRateText && `${heartRateText} bpm`,
    pressureTexts.some(Boolean) && `${pressureText} mmHg`,
  ]);
}

function buildPositionRow(title: string, entries: readonly VitalsEntry[]): ReportRow {
  return {
    title,
    values: [
      String(computeAverageReading(entries, 'heartRate') ?? ''),
      formatAveragePressure(entries),
      String(entries.length),
    ],
    details: formatReadingExtents(entries),
  };
}

export function buildPositionTable(entries: readonly Entry[]): ReportTable {
  const readings = entries
    .filter((entry) => entry.kind === 'vitals')
    .filter((entry) => READING_FIELDS.some((field) => entry[field] !== undefined));
  const readingsByPosition = groupItems(readings, ({ position }) => position);
  return {
    topic: 'positions',
    title: 'Heart rate and blood pressure',
    rowHeader: 'Position',
    valueColumns: [
      { title: 'Heart rate', unit: 'bpm' },
      { title: 'Pressure', unit: 'mmHg' },
      { title: 'Readings' },
    ],
    detailsHeader: 'Range',
    rows: [...positionSchema.options, undefined].flatMap((position) => {
      const positionReadings = readingsByPosition.get(position);
      if (!positionReadings) return [];
      return buildPositionRow(
        position ? POSITION_LABELS[position] : 'No position noted',
        positionReadings,
      );
    }),
    footnote: 'Averages of single readings, without standing tests and episodes.',
  };
}

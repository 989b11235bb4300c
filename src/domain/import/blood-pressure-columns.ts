import type { ImportFormat } from './import-format';
import type { MeasurementColumn } from './import-row';
import { positionSchema, type Position } from '../vitals/measurements';

type ColumnAliases = ImportFormat['columnAliases'];

export const POSITION_KEYWORDS: Record<Position, readonly string[]> = {
  lying: ['lying', 'lyingdown', 'laying', 'layingdown', 'supine'],
  sitting: ['sitting', 'seated'],
  standing: ['standing'],
};

/** Returns each pair of keywords in both orders, such as "standinghr" and "hrstanding". */
function combineKeywords(keywords: readonly string[], qualifiers: readonly string[]): string[] {
  return keywords.flatMap((keyword) =>
    qualifiers.flatMap((qualifier) => [qualifier + keyword, keyword + qualifier]),
  );
}

function listPressureAliases(keywords: readonly string[]): string[] {
  return [...keywords, ...combineKeywords(keywords, ['bp', 'pressure', 'bloodpressure'])];
}

const MEASUREMENT_ALIASES: [MeasurementColumn, string[]][] = [
  ['systolic', listPressureAliases(['systolic', 'sys', 'sbp'])],
  ['diastolic', listPressureAliases(['diastolic', 'dia', 'dbp'])],
  ['bloodPressure', ['bloodpressure', 'bp', 'sysdia', 'systolicdiastolic']],
  ['heartRate', ['pulse', 'heartrate', 'bpm', 'hr', 'pulserate', 'restinghr', 'restingheartrate']],
];

function listPositionAliases(position: Position): ColumnAliases {
  return MEASUREMENT_ALIASES.map(([column, aliases]) => [
    `${position}.${column}`,
    combineKeywords(aliases, POSITION_KEYWORDS[position]),
  ]);
}

/** Each measurement without a position, and with each position. */
export const MEASUREMENT_COLUMN_ALIASES: ColumnAliases = [
  ...MEASUREMENT_ALIASES,
  ...positionSchema.options.flatMap(listPositionAliases),
];

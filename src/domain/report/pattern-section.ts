import { joinLines } from './format-values';
import type { ReportOptions } from './report-options';
import { formatFullRange } from './report-range';
import type { ReportRow, ReportTable } from './report-table';
import {
  PATTERN_DISCLAIMER,
  type FormattedGroup,
  type FormattedPattern,
} from '../insights/format-pattern';
import { formatCount } from '../locale/format-number';
import type { Locale } from '../locale/locale';
import type { DateRange } from '../time/local-date';

export interface PatternSource {
  /** The days that were analyzed, which do not depend on the range of the report. */
  range: DateRange;
  patterns: readonly FormattedPattern[];
}

function formatGroup({ label, meanText, unitText, dates }: FormattedGroup): string {
  return `${label}: ${meanText}${unitText} (${formatCount(dates.length, 'day')})`;
}

function buildPatternRow(pattern: FormattedPattern): ReportRow {
  return {
    title: pattern.sentence,
    values: [],
    details: joinLines([
      formatGroup(pattern.exposedGroup),
      formatGroup(pattern.unexposedGroup),
      pattern.intervalText,
      pattern.sameDayNote,
    ]),
  };
}

export function buildPatternTable(
  { range, patterns }: PatternSource,
  { hasMood }: ReportOptions,
  locale: Locale,
): ReportTable {
  return {
    topic: 'patterns',
    title: 'Patterns',
    rowHeader: 'Pattern',
    valueColumns: [],
    detailsHeader: 'Averages',
    rows: patterns
      .filter(({ outcomeKind }) => hasMood || outcomeKind !== 'energy')
      .map(buildPatternRow),
    emptyText: 'No patterns to report.',
    footnote: `Patterns cover ${formatFullRange(range, locale)}, whatever the dates of this report. ${PATTERN_DISCLAIMER}`,
  };
}

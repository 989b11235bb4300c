import { max } from 'd3-array';

import { listCrashDates } from './episode-section';
import { computeAverageReading } from './position-section';
import type { KeyFigure } from './report';
import type { ReportCharts } from './report-charts';
import type { Entry } from '../entries/entry';
import { EPISODE_TYPE_LABELS, episodeTypeSchema } from '../episodes/episode-entry';
import { formatCount, formatSignedInteger } from '../locale/format-number';
import type { Locale } from '../locale/locale';
import type { StandingTestEntry } from '../standing-test/standing-test-entry';
import { summarizeStandingTest } from '../standing-test/summarize-standing-test';
import { formatChartNumber, formatChartValue } from '../trends/format-trend';
import type { SeriesSummary } from '../trends/series';
import type { Position } from '../vitals/measurements';

/** Page one shows only the latest test, and a faint during a test need not be logged as an episode. */
function listFaintCaptions(tests: readonly StandingTestEntry[]): string[] {
  const faintCount = tests.filter(({ stopReason }) => stopReason === 'syncope').length;
  return faintCount === 0 ? [] : [`fainted in ${faintCount}`];
}

function buildRiseFigure(entries: readonly Entry[]): KeyFigure | undefined {
  const tests = entries.filter((entry) => entry.kind === 'standingTest');
  const largestRise = max(tests, (test) => summarizeStandingTest(test).maxHeartRateRise);
  if (largestRise === undefined) return undefined;
  return {
    title: 'Largest rise',
    value: formatSignedInteger(largestRise),
    unit: 'bpm',
    captionLines: [formatCount(tests.length, 'standing test'), ...listFaintCaptions(tests)],
  };
}

function computeAverageHeartRate(
  entries: readonly Entry[],
  position: Position,
): number | undefined {
  const readings = entries
    .filter((entry) => entry.kind === 'vitals')
    .filter((entry) => entry.position === position);
  return computeAverageReading(readings, 'heartRate');
}

function buildHeartRateFigure(entries: readonly Entry[]): KeyFigure | undefined {
  const standingHeartRate = computeAverageHeartRate(entries, 'standing');
  if (standingHeartRate === undefined) return undefined;
  const lyingHeartRate = computeAverageHeartRate(entries, 'lying');
  return {
    title: 'Standing pulse',
    value: String(standingHeartRate),
    unit: 'bpm',
    captionLines:
      lyingHeartRate === undefined ? ['average'] : ['average', `lying: ${lyingHeartRate} bpm`],
  };
}

function buildEpisodeFigure(entries: readonly Entry[]): KeyFigure | undefined {
  const episodes = entries.filter((entry) => entry.kind === 'episode');
  if (episodes.length === 0) return undefined;
  const countTexts = episodeTypeSchema.options.toReversed().flatMap((type) => {
    const { length } = episodes.filter(({ episodeType }) => episodeType === type);
    const label = EPISODE_TYPE_LABELS[type].toLowerCase();
    return length === 0
      ? []
      : formatCount(length, label, type === 'tachycardia' ? label : undefined);
  });
  return { title: 'Episodes', value: String(episodes.length), captionLines: countTexts };
}

function buildCrashFigure(entries: readonly Entry[]): KeyFigure | undefined {
  const checkIns = entries.filter(({ kind }) => kind === 'dailyCheckIn');
  if (checkIns.length === 0) return undefined;
  return {
    title: 'Crash days',
    value: String(listCrashDates(checkIns).length),
    captionLines: [`in ${formatCount(checkIns.length, 'check-in')}`],
  };
}

function formatAverageCaption({ loggedDayCount }: SeriesSummary): string {
  return loggedDayCount === 1 ? '1 day logged' : `${loggedDayCount}-day average`;
}

function buildSodiumFigure({ sodium, salt }: ReportCharts, locale: Locale): KeyFigure | undefined {
  const sodiumSummary = sodium.seriesList[0]?.summary;
  const saltSummary = salt.seriesList[0]?.summary;
  if (!sodiumSummary || !saltSummary) return undefined;
  return {
    title: 'Sodium a day',
    value: formatChartNumber(sodiumSummary.average, sodium, locale),
    unit: sodium.unit,
    captionLines: [
      formatAverageCaption(sodiumSummary),
      `equals ${formatChartValue(saltSummary.average, salt, locale)} salt`,
    ],
  };
}

function buildFluidFigure({ fluid }: ReportCharts, locale: Locale): KeyFigure | undefined {
  const summary = fluid.seriesList[0]?.summary;
  if (!summary) return undefined;
  return {
    title: 'Fluid a day',
    value: formatChartNumber(summary.average, fluid, locale),
    unit: fluid.unit,
    captionLines: [formatAverageCaption(summary)],
  };
}

/** A figure without data is absent, because a 0 would read as a finding. */
export function buildKeyFigures(
  entries: readonly Entry[],
  charts: ReportCharts,
  locale: Locale,
): KeyFigure[] {
  return [
    buildRiseFigure(entries),
    buildHeartRateFigure(entries),
    buildEpisodeFigure(entries),
    buildCrashFigure(entries),
    buildSodiumFigure(charts, locale),
    buildFluidFigure(charts, locale),
  ].filter((figure) => figure !== undefined);
}

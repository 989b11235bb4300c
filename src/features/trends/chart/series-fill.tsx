import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChartLayout } from '../../../domain/charts/chart-layout';
import { buildAreaPath, buildBandPath, hasBand } from '../../../domain/charts/series-paths';
import type { Series } from '../../../domain/trends/series';
import type { Tone } from '../../../ui/colors';
import { useTheme } from '../../../ui/theme';

const BAND_STROKE_WIDTH = 4;
const STEM_WIDTH = 4;

interface SeriesFillProps {
  series: Series;
  layout: ChartLayout;
  tone: Tone;
}

/** The area between each day's minimum and maximum. */
export function SeriesBand({ series, layout, tone }: SeriesFillProps): ReactNode {
  const tint = useTheme().colors[`${tone}Tint`];
  if (!hasBand(series)) return null;
  return (
    <Path
      d={buildBandPath(series, layout)}
      fill={tint}
      stroke={tint}
      strokeWidth={BAND_STROKE_WIDTH}
      strokeLinejoin="round"
    />
  );
}

/** The area under daily totals. An isolated day has a stem instead. */
export function SeriesArea({ series, layout, tone }: SeriesFillProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const isolatedSegments = series.segments.filter((segment) => segment.length === 1);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[tone]} stopOpacity={0.26} />
          <Stop offset="1" stopColor={colors[tone]} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(series, layout)} fill={`url(#${gradientId})`} />
      <Path
        d={buildAreaPath({ ...series, segments: isolatedSegments }, layout)}
        stroke={colors[`${tone}Tint`]}
        strokeWidth={STEM_WIDTH}
      />
    </>
  );
}

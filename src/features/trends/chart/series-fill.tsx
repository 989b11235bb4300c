import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { SeriesProps } from './series-style';
import {
  buildAreaPath,
  buildBandPath,
  hasBand,
  listIsolatedPoints,
} from '../../../domain/charts/series-paths';
import type { SeriesPoint } from '../../../domain/trends/series';
import { GradientArea } from '../../../ui/gradient-area';

const MIN_COLUMN_WIDTH = 2.5;
const MAX_COLUMN_WIDTH = 6.5;

interface ColumnsProps extends SeriesProps {
  getLowerValue: (point: SeriesPoint) => number;
}

/** The fill of an isolated day has no width, so a column replaces it. */
function IsolatedColumns({ series, layout, seriesStyle, getLowerValue }: ColumnsProps): ReactNode {
  const { xScale, yScale } = layout;
  const dayWidth = xScale(1) - xScale(0);
  const subpaths = listIsolatedPoints(series).map(
    (point) => `M${xScale(point.dayOffset)},${yScale(point.max)}V${yScale(getLowerValue(point))}`,
  );
  if (subpaths.length === 0) return null;
  return (
    <Path
      d={subpaths.join('')}
      stroke={seriesStyle.color}
      strokeOpacity={0.28}
      strokeWidth={dayWidth > MAX_COLUMN_WIDTH ? MAX_COLUMN_WIDTH : MIN_COLUMN_WIDTH}
      strokeLinecap="round"
    />
  );
}

/** The area between each day's minimum and maximum. */
export function SeriesBand(props: SeriesProps): ReactNode {
  const { series, layout, seriesStyle } = props;
  if (!hasBand(series)) return null;
  return (
    <>
      <Path
        d={buildBandPath(series, layout)}
        fill={seriesStyle.bandColor}
        stroke={seriesStyle.bandColor}
        strokeWidth={seriesStyle.lineWidth}
        strokeLinejoin="round"
      />
      <IsolatedColumns {...props} getLowerValue={(point) => point.min} />
    </>
  );
}

/** The area under daily totals. */
export function SeriesArea(props: SeriesProps): ReactNode {
  const { series, layout, seriesStyle } = props;
  return (
    <>
      <GradientArea path={buildAreaPath(series, layout)} color={seriesStyle.color} />
      <IsolatedColumns {...props} getLowerValue={() => 0} />
    </>
  );
}

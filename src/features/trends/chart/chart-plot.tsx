import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { ChartLayers } from './chart-layers';
import { CursorLayer } from './cursor-layer';
import type { ChartCursor } from './use-chart-cursor';
import { useCursorGesture } from './use-cursor-gesture';
import { layoutChart, type ChartFrame } from '../../../domain/charts/chart-layout';
import { formatChartDescription } from '../../../domain/trends/chart-description';
import type { TrendChart } from '../../../domain/trends/trend-chart';
import { useStores } from '../../../stores/store-context';
import type { Tone } from '../../../ui/colors';
import { spacing } from '../../../ui/tokens';
import { TEXT_VARIANTS } from '../../../ui/typography';

/** The screen margin and the card padding, on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;

interface ChartPlotProps {
  chart: TrendChart;
  tone: Tone;
  /** The height at the default text size. */
  height: number;
  cursor: ChartCursor;
}

/** Derives the width from the window, so that a chart is drawn without waiting for `onLayout`. */
function useChartFrame(height: number): ChartFrame {
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const { fontSize, maxScale } = TEXT_VARIANTS.compact;
    const scale = Math.min(fontScale, maxScale);
    return { width: width - HORIZONTAL_INSET, height: height * scale, fontSize: fontSize * scale };
  }, [width, height, fontScale]);
}

export const ChartPlot = observer(function ChartPlot({
  chart,
  tone,
  height,
  cursor,
}: ChartPlotProps): ReactNode {
  const { locale } = useStores().device;
  const frame = useChartFrame(height);
  const layout = useMemo(() => layoutChart(chart, frame, locale), [chart, frame, locale]);
  const description = useMemo(() => formatChartDescription(chart, locale), [chart, locale]);
  const gesture = useCursorGesture(cursor, layout);
  const layerProps = { chart, frame, layout, tone };
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={description} style={{ height: frame.height }}>
        <View aria-hidden style={styles.layers}>
          <ChartLayers {...layerProps} />
          {cursor.point && <CursorLayer cursorPoint={cursor.point} {...layerProps} />}
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  layers: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});

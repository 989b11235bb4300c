import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { Markup } from '../../domain/report/markup';
import type { ChartStyle } from '../../domain/report/svg/chart-svg';
import { useTheme } from '../../ui/theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../ui/typography';

interface ReportChartProps {
  height: number;
  renderSvg: (style: ChartStyle) => Markup;
}

/** Draws a chart of the PDF in the app's theme. Decorative: the adjacent text states the values. */
export function ReportChart({ height, renderSvg }: ReportChartProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const { fontSize, maxScale } = TEXT_VARIANTS.compact;
  const style: ChartStyle = {
    width,
    height,
    colors,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: fontSize * Math.min(fontScale, maxScale),
  };
  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <SvgXml xml={renderSvg(style).source} width={width} height={height} />}
    </View>
  );
}

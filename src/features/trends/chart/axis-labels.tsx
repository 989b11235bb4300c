import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import type { ChartLayout } from '../../../domain/charts/chart-layout';
import { Text } from '../../../ui/text';
import { TEXT_VARIANTS } from '../../../ui/typography';

const DATE_LABEL_WIDTH = 120;
const LINE_HEIGHT_EM = TEXT_VARIANTS.compact.lineHeight / TEXT_VARIANTS.compact.fontSize;

function getDateLabelStyle({ x, anchor }: ChartLayout['dateTicks'][number]): TextStyle {
  switch (anchor) {
    case 'start':
      return { left: 0, textAlign: 'left' };
    case 'middle':
      return { left: x - DATE_LABEL_WIDTH / 2, textAlign: 'center' };
    case 'end':
      return { left: x - DATE_LABEL_WIDTH, textAlign: 'right' };
  }
}

function TickLabel({ label, style }: { label: string; style: TextStyle[] }): ReactNode {
  return (
    <Text variant="compact" weight="regular" color="textSecondary" style={style}>
      {label}
    </Text>
  );
}

interface AxisLabelsProps {
  layout: ChartLayout;
  /** The label size after system text scaling. */
  fontSize: number;
}

export function AxisLabels({ layout, fontSize }: AxisLabelsProps): ReactNode {
  return (
    <>
      {layout.valueTicks.map(({ y, label }) => (
        <TickLabel
          key={label}
          label={label}
          style={[styles.valueLabel, { top: y - (fontSize * LINE_HEIGHT_EM) / 2 }]}
        />
      ))}
      {layout.dateTicks.map((tick) => (
        <TickLabel
          key={tick.dayOffset}
          label={tick.label}
          style={[styles.dateLabel, getDateLabelStyle(tick)]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', right: 0 },
  dateLabel: { position: 'absolute', bottom: 0, width: DATE_LABEL_WIDTH },
});

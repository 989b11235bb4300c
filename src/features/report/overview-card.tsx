import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { preventDateWrap, preventUnitWrap } from '../../domain/locale/prevent-wrap';
import type { Report } from '../../domain/report/report';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';
import { ValueText } from '../../ui/value-text';

export function OverviewCard({ report }: { report: Report }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <Card>
      <View>
        {report.patientName !== '' && <Text weight="semibold">{report.patientName}</Text>}
        <Text role="heading" variant="section">
          {preventDateWrap(report.rangeText)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {preventUnitWrap(report.loggedDaysText)}
        </Text>
      </View>
      {report.keyFigures.length > 0 && (
        <View style={[styles.figures, !isStacked && styles.figureGrid]}>
          {report.keyFigures.map(({ title, value, unit, captionLines }) => (
            <View key={title} accessible style={!isStacked && styles.gridCell}>
              <Text variant="caption">{title}</Text>
              <ValueText variant="sheetTitle" value={value} unit={unit} />
              <Text variant="caption" color="textSecondary">
                {captionLines.join('\n')}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: spacing.md },
  figureGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridCell: { width: '33.3%', paddingRight: spacing.sm },
});

import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSpokenMean, MeanText } from './mean-text';
import { PatternHeading } from './pattern-heading';
import { SERIES_APPEARANCES } from './series-appearances';
import type { FormattedGroup, FormattedPattern } from '../../domain/insights/format-pattern';
import { formatCount } from '../../domain/locale/format-number';
import { preventUnitWrap } from '../../domain/locale/prevent-wrap';
import { Card } from '../../ui/card';
import type { ColorName } from '../../ui/colors';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

function GroupBar({ group, color }: { group: FormattedGroup; color: ColorName }): ReactNode {
  const isStacked = useIsStackedLayout();
  const dayCountText = formatCount(group.dates.length, 'day');
  return (
    <View
      accessible
      role="group"
      aria-label={`${group.label}, ${dayCountText}, ${formatSpokenMean(group)}`}
      style={styles.group}
    >
      <View style={!isStacked && styles.row}>
        <Text variant="secondary" color="textSecondary" style={!isStacked && styles.rowText}>
          {preventUnitWrap(`${group.label} · ${dayCountText}`)}
        </Text>
        <MeanText meanText={group.meanText} unitText={group.unitText} />
      </View>
      <ProgressBar
        fraction={group.scaleFraction}
        color={color}
        trackColor="surfaceMuted"
        height={10}
      />
    </View>
  );
}

export function PatternCard({ pattern }: { pattern: FormattedPattern }): ReactNode {
  const router = useRouter();
  const isStacked = useIsStackedLayout();
  return (
    <Card style={styles.card}>
      <PatternHeading pattern={pattern} />
      <GroupBar group={pattern.exposedGroup} color={SERIES_APPEARANCES[pattern.factorKind].tone} />
      <GroupBar group={pattern.unexposedGroup} color="outline" />
      {pattern.sameDayNote !== undefined && (
        <Text variant="caption" color="textSecondary">
          {pattern.sameDayNote}
        </Text>
      )}
      <View>
        <Divider />
        <View style={isStacked ? styles.stackedFooter : styles.row}>
          <Text variant="caption" color="textSecondary" style={!isStacked && styles.rowText}>
            {pattern.intervalText}
          </Text>
          <Touchable
            label={`See the days, ${pattern.sentence}`}
            onPress={() =>
              router.navigate({ pathname: '/insights/days', params: { patternId: pattern.id } })
            }
            style={styles.link}
          >
            <Text variant="secondary" weight="semibold" color="accent">
              See the days
            </Text>
            <Icon icon={ChevronRight} color="accent" size={16} />
          </Touchable>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  group: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowText: { flex: 1 },
  stackedFooter: { paddingTop: spacing.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

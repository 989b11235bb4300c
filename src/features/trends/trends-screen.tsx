import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InsightsCard } from './insights-card';
import { TrendCard } from './trend-card';
import { TrendsHeader } from './trends-header';
import { TrendsStatus } from './trends-status';
import { CorruptDataBanner } from '../../components/corrupt-data-banner';
import { useDeferredComputation } from '../../components/use-deferred-computation';
import type { Trend } from '../../domain/trends/build-trends';
import { useStores } from '../../stores/store-context';
import { ScreenFrame } from '../../ui/screen/screen-frame';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

function renderTrend({ item }: { item: Trend }): ReactElement {
  return <TrendCard trend={item} />;
}

function getTrendId(trend: Trend): string {
  return trend.id;
}

export function TrendsScreen(): ReactNode {
  const trendsStore = useStores().trends;
  const { value: trends } = useDeferredComputation(
    useCallback(() => trendsStore.computeTrends(), [trendsStore]),
  );
  // Under large text, a pinned header would cover a third of the screen.
  const isHeaderPinned = !useIsStackedLayout();
  return (
    <ScreenFrame>
      {isHeaderPinned && (
        <View style={[styles.header, styles.pinnedHeader]}>
          <TrendsHeader />
        </View>
      )}
      <FlashList
        data={trends}
        renderItem={renderTrend}
        keyExtractor={getTrendId}
        // A card holds cursor and sheet state, so it must not be recycled for another trend.
        getItemType={getTrendId}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isHeaderPinned && <TrendsHeader />}
            <CorruptDataBanner />
            <InsightsCard />
            <TrendsStatus trends={trends} />
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  pinnedHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});

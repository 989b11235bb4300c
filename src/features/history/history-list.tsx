import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryStatus } from './history-status';
import { CorruptDataBanner } from '../../components/corrupt-data-banner';
import { DayItemRow } from '../../components/day-item-row';
import { useDeferredComputation } from '../../components/use-deferred-computation';
import type { HistoryRow } from '../../domain/entries/history-rows';
import { formatRelativeDate } from '../../domain/locale/format-date';
import { useStores } from '../../stores/store-context';
import { ListCardSegment } from '../../ui/list-card';
import { SectionHeader } from '../../ui/section-header';
import { spacing } from '../../ui/tokens';

const HistoryListRow = observer(function HistoryListRow({ row }: { row: HistoryRow }): ReactNode {
  const { today, locale } = useStores().device;
  if (row.type === 'dayHeader') {
    return (
      <View style={styles.dayHeader}>
        <SectionHeader
          title={formatRelativeDate(row.date, today, locale)}
          caption={row.totalsText}
        />
      </View>
    );
  }
  return (
    <ListCardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <DayItemRow item={row.item} />
    </ListCardSegment>
  );
});

function renderRow({ item }: { item: HistoryRow }): ReactElement {
  return <HistoryListRow row={item} />;
}

export function HistoryList(): ReactNode {
  const { history } = useStores();
  const { value: snapshot } = useDeferredComputation(
    useCallback(() => history.createSnapshot(), [history]),
  );
  const filter = snapshot?.filter;
  const listRef = useRef<FlashListRef<HistoryRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  if (!snapshot) return null;
  return (
    <FlashList
      ref={listRef}
      data={snapshot.rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      onEndReached={() => void history.loadNextPage()}
      onEndReachedThreshold={2}
      // When enabled, a new entry is inserted above the viewport and is not visible.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<CorruptDataBanner />}
      ListFooterComponent={<HistoryStatus {...snapshot} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  dayHeader: { paddingVertical: spacing.md },
});

import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EMPTY_FILTER, isFilterActive } from '../../domain/entries/entry-filter';
import type { HistorySnapshot } from '../../stores/journal/history-store';
import { useStores } from '../../stores/store-context';
import { EmptyState } from '../../ui/empty-state';
import { LoadingIndicator } from '../../ui/loading-indicator';

/** The end of the list: a loading indicator, an empty state or nothing. */
export function HistoryStatus({ filter, rows, hasUnscannedDays }: HistorySnapshot): ReactNode {
  const router = useRouter();
  const { history } = useStores();
  if (hasUnscannedDays) return <LoadingIndicator label="Looking through earlier days" />;
  if (rows.length > 0) return null;
  if (isFilterActive(filter)) {
    return (
      <EmptyState
        icon={SearchX}
        title="No entries match"
        message={filter.searchText ? 'Try another word, or fewer filters.' : 'Try fewer filters.'}
        action={{ title: 'Clear filters', onPress: () => history.updateFilter(EMPTY_FILTER) }}
      />
    );
  }
  return (
    <EmptyState
      title="No entries yet"
      message="Everything you log is listed here, day by day."
      action={{ title: 'Go to Today', onPress: () => router.navigate('/') }}
    />
  );
}

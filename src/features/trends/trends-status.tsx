import ChartLine from 'lucide-react-native/icons/chart-line';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { TrendsSkeleton } from './trends-skeleton';
import { hasTrendData, type Trend } from '../../domain/trends/build-trends';
import { useStores } from '../../stores/store-context';
import { EmptyState } from '../../ui/empty-state';

/** The loading state or the empty state of the whole tab. */
export const TrendsStatus = observer(function TrendsStatus({
  trends,
}: {
  trends: Trend[] | undefined;
}): ReactNode {
  const isFiltered = useStores().trends.selection.position !== undefined;
  if (!trends) return <TrendsSkeleton />;
  if (isFiltered || trends.some(hasTrendData)) return null;
  return (
    <EmptyState
      icon={ChartLine}
      title="Nothing to chart yet"
      message="A chart appears as soon as it has two values in this range."
    />
  );
});

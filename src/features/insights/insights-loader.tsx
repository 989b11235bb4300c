import { useFocusEffect } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';

import type { Insights } from '../../stores/insights-store';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { LoadingIndicator } from '../../ui/loading-indicator';

interface InsightsLoaderProps {
  children: (insights: Insights) => ReactNode;
}

/** Keeps the insights current while its screen has the focus. They are computed after rendering. */
export const InsightsLoader = observer(function InsightsLoader({
  children: renderInsights,
}: InsightsLoaderProps): ReactNode {
  const { insights } = useStores();
  useFocusEffect(useCallback(() => insights.watchInsights(), [insights]));

  switch (insights.state.status) {
    case 'loading':
      return (
        <Card>
          <LoadingIndicator label="Looking through your journal…" />
        </Card>
      );
    case 'failed':
      return (
        <Card>
          <EmptyState
            icon={TriangleAlert}
            tone="salt"
            title="Insights couldn’t be loaded"
            message="Nothing in your journal has changed."
            action={{ title: 'Try again', onPress: () => void insights.loadInsights() }}
          />
        </Card>
      );
    case 'ready':
      return renderInsights(insights.state.insights);
  }
});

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

/** Refreshes the insights each time that its screen gains focus, after the screen has rendered. */
export const InsightsLoader = observer(function InsightsLoader({
  children: renderInsights,
}: InsightsLoaderProps): ReactNode {
  const { insights } = useStores();
  const loadInsights = useCallback(() => void insights.loadInsights(), [insights]);
  useFocusEffect(loadInsights);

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
            action={{ title: 'Try again', onPress: loadInsights }}
          />
        </Card>
      );
    case 'ready':
      return renderInsights(insights.state.insights);
  }
});

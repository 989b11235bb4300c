import { useFocusEffect } from 'expo-router';
import { autorun } from 'mobx';
import { startTransition, useCallback, useState } from 'react';

import { scheduleAfterPaint } from '../../components/schedule-after-paint';
import type { Trend } from '../../domain/trends/build-trends';
import { useStores } from '../../stores/store-context';

/**
 * Returns undefined until the first computation. Observes the stores only while the screen has
 * focus, and computes after the next frame, so that the response to a tap is painted first.
 */
export function useTrends(): Trend[] | undefined {
  const trendsStore = useStores().trends;
  const [trends, setTrends] = useState<Trend[]>();
  const [error, setError] = useState<Error>();

  useFocusEffect(
    useCallback(() => {
      function updateTrends(): void {
        const computedTrends = trendsStore.computeTrends();
        startTransition(() => setTrends(computedTrends));
      }
      return autorun(updateTrends, { scheduler: scheduleAfterPaint, onError: setError });
    }, [trendsStore]),
  );

  // MobX catches the errors of a reaction. Rethrowing passes them to the error boundary.
  if (error) throw error;
  return trends;
}

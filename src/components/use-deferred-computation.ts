import { useFocusEffect } from 'expo-router';
import { autorun } from 'mobx';
import { startTransition, useCallback, useState } from 'react';

interface DeferredResult<Value> {
  /** Undefined until the first computation. */
  value?: Value;
  /** True from a change of the inputs until `value` reflects it. */
  isPending: boolean;
}

/**
 * Observes `computeValue`, which must keep its identity between renders. It runs after the next
 * paint, so a tap gets its response first, and only while the screen has focus, so a save does
 * not recompute a hidden screen.
 */
export function useDeferredComputation<Value>(computeValue: () => Value): DeferredResult<Value> {
  const [result, setResult] = useState<DeferredResult<Value>>({ isPending: true });
  const [error, setError] = useState<Error>();

  useFocusEffect(
    useCallback(() => {
      function scheduleUpdate(runUpdate: () => void): void {
        setResult((previous) => (previous.isPending ? previous : { ...previous, isPending: true }));
        // A frame callback runs before its frame is painted, and a timer that it sets runs after.
        requestAnimationFrame(() => setTimeout(runUpdate, 0));
      }
      function updateResult(): void {
        const value = computeValue();
        startTransition(() => setResult({ value, isPending: false }));
      }
      return autorun(updateResult, { scheduler: scheduleUpdate, onError: setError });
    }, [computeValue]),
  );

  // MobX catches the errors of a reaction. Rethrowing passes them to the error boundary.
  if (error) throw error;
  return result;
}

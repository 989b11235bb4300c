import { autorun } from 'mobx';
import { startTransition, useEffect, useState } from 'react';

import { scheduleAfterPaint } from '../../components/schedule-after-paint';
import type { Report } from '../../domain/report/report';
import type { ReportStore } from '../../stores/report-store';

interface ReportState {
  /** Undefined until the first computation. */
  report?: Report;
  /** True from a change of the inputs until `report` reflects it. */
  isPending: boolean;
}

/** Computes the report after the next frame, so that the response to a tap is painted first. */
export function useReport(store: ReportStore): ReportState {
  const [state, setState] = useState<ReportState>({ isPending: true });
  const [error, setError] = useState<Error>();

  useEffect(() => {
    function scheduleUpdate(runUpdate: () => void): void {
      setState((previous) => (previous.isPending ? previous : { ...previous, isPending: true }));
      scheduleAfterPaint(runUpdate);
    }
    function updateReport(): void {
      if (store.rangeError) return;
      const report = store.computeReport();
      startTransition(() => setState({ report, isPending: false }));
    }
    return autorun(updateReport, { scheduler: scheduleUpdate, onError: setError });
  }, [store]);

  // MobX catches the errors of a reaction. Rethrowing passes them to the error boundary.
  if (error) throw error;
  return state;
}

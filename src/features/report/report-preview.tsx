import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';

import { ReportSections } from './report-sections';
import { useDeferredComputation } from '../../components/use-deferred-computation';
import type { ReportStore } from '../../stores/report-store';
import { Card } from '../../ui/card';
import { LoadingIndicator } from '../../ui/loading-indicator';
import { SectionHeader } from '../../ui/section-header';

export const ReportPreview = observer(function ReportPreview({
  store,
}: {
  store: ReportStore;
}): ReactNode {
  const { value: report, isPending } = useDeferredComputation(
    useCallback(() => (store.rangeError ? undefined : store.computeReport()), [store]),
  );
  if (store.rangeError) return null;
  const isOutdated = isPending && report !== undefined;
  return (
    <>
      <SectionHeader
        title="Preview"
        caption={isOutdated ? 'Updating…' : 'This is what you’ll share'}
      />
      {report ? (
        <ReportSections report={report} />
      ) : (
        <Card>
          <LoadingIndicator label="Preparing your report…" />
        </Card>
      )}
    </>
  );
});

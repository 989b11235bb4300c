import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ReportButton } from '../../components/report-button';
import { formatCount } from '../../domain/locale/format-number';
import { useStores } from '../../stores/store-context';
import { TabHeader } from '../../ui/screen/tab-header';
import { SegmentedControl } from '../../ui/segmented-control';

const DAY_COUNTS = [7, 30, 90];

export const TrendsHeader = observer(function TrendsHeader(): ReactNode {
  const { trends } = useStores();
  return (
    <>
      <TabHeader title="Trends" actions={<ReportButton />} />
      <SegmentedControl
        label="Range"
        options={DAY_COUNTS}
        getTitle={(dayCount) => formatCount(dayCount, 'day')}
        value={trends.selection.dayCount}
        onSelect={(dayCount) => trends.updateSelection({ dayCount })}
      />
    </>
  );
});

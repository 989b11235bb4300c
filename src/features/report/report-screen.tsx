import { useState, type ReactNode } from 'react';

import { OptionsCard } from './options-card';
import { RangePicker } from './range-picker';
import { ReportPreview } from './report-preview';
import { ShareButtons } from './share-buttons';
import { CorruptDataBanner } from '../../components/corrupt-data-banner';
import { ReportStore } from '../../stores/report-store';
import { useStores } from '../../stores/store-context';
import { StackScreen } from '../../ui/screen/stack-screen';

export function ReportScreen(): ReactNode {
  const stores = useStores();
  const [store] = useState(() => new ReportStore(stores));
  return (
    <StackScreen title="Report" dismissType="close" footer={<ShareButtons store={store} />}>
      <RangePicker store={store} />
      <OptionsCard store={store} />
      <CorruptDataBanner />
      <ReportPreview store={store} />
    </StackScreen>
  );
}

import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { ReportStore } from '../../stores/report-store';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';

export const ShareButtons = observer(function ShareButtons({
  store,
}: {
  store: ReportStore;
}): ReactNode {
  return (
    <Columns weights={[5, 4]}>
      <Button
        title="Text and CSV"
        label="Text and CSV, share"
        icon={Share}
        isBusy={store.pendingFormat === 'textAndCsv'}
        onPress={() => void store.shareReport('textAndCsv')}
      />
      <Button
        title="PDF"
        label="PDF, share"
        icon={FileText}
        variant="tinted"
        isBusy={store.pendingFormat === 'pdf'}
        onPress={() => void store.shareReport('pdf')}
      />
    </Columns>
  );
});

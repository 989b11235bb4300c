import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';

import { DateOrderScreen } from './date-order-screen';
import { ImportPreviewScreen } from './import-preview-screen';
import { ImportRecordRow } from './import-record-row';
import { ImportStartScreen } from './import-start-screen';
import { FailureScreen, ProgressScreen, SuccessScreen } from './status-screens';
import { formatEntryCount } from '../../domain/backup/entry-summary';
import { useStores } from '../../stores/store-context';
import { ListCard } from '../../ui/list-card';

export const ImportScreen = observer(function ImportScreen(): ReactNode {
  const { imports } = useStores();
  const { state } = imports;
  useEffect(() => () => imports.resetState(), [imports]);

  switch (state.status) {
    case 'idle':
      return <ImportStartScreen />;
    case 'running':
      return <ProgressScreen screenTitle="Import" progress={state} />;
    case 'failed':
      return (
        <FailureScreen
          screenTitle="Import"
          failure={state}
          onChooseFile={() => void imports.selectFile()}
        />
      );
    case 'dateOrderQuestion':
      return <DateOrderScreen question={state} />;
    case 'preview':
      return <ImportPreviewScreen preview={state} />;
    case 'done':
      return (
        <SuccessScreen
          screenTitle="Import"
          title={`${formatEntryCount(state.record.entryCount)} imported`}
          message="You’ll find them in History, under their dates. You can undo this import here at any time."
        >
          <ListCard>
            <ImportRecordRow record={state.record} />
          </ListCard>
        </SuccessScreen>
      );
  }
});

import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { formatEntryCount } from '../../domain/backup/entry-summary';
import type { ImportRecord } from '../../domain/import/import-record';
import { formatTimestamp } from '../../domain/locale/format-date';
import { preventUnitWrap } from '../../domain/locale/prevent-wrap';
import { toZonedTimestamp } from '../../domain/time/zoned-timestamp';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { InfoRow } from '../../ui/list-row';

export const ImportRecordRow = observer(function ImportRecordRow({
  record,
}: {
  record: ImportRecord;
}): ReactNode {
  const { imports, device } = useStores();
  const { importedAt, sourceName, entryCount } = record;
  const timestamp = toZonedTimestamp(Date.parse(importedAt), device.timeZone);
  const timeText = formatTimestamp(timestamp, device.today, device.locale);
  const countText = entryCount === undefined ? 'Didn’t finish' : formatEntryCount(entryCount);
  return (
    <InfoRow
      title={sourceName}
      subtitle={preventUnitWrap(`${countText} · ${timeText}`)}
      accessory={
        <Button
          title="Undo"
          label={`Undo import from ${sourceName}, ${timeText}`}
          variant="tinted"
          size="pill"
          onPress={() => void imports.confirmAndUndoImport(record)}
        />
      }
    />
  );
});

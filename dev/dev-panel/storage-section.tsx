import { useState, type ReactNode } from 'react';

import { CheckboxControl, PanelSection } from './controls';
import { getLocalDate, toZonedTimestamp } from '../../src/domain/time/zoned-timestamp';
import type { Preview } from '../preview/create-preview';
import { replacePersistedValues } from '../preview/indexed-db-key-value-store';
import { FIVE_YEAR_DAY_COUNT } from '../sample-data/write-sample-journal';

export function StorageSection({ preview }: { preview: Preview }): ReactNode {
  const { keyValueStore, clock } = preview.services;
  const [isDiskFull, setIsDiskFull] = useState(false);
  const [isUnreadable, setIsUnreadable] = useState(false);

  function changeReadState(isFailing: boolean): void {
    keyValueStore.setUnreadable(isFailing);
    setIsUnreadable(isFailing);
  }

  function changeDiskState(isFull: boolean): void {
    keyValueStore.failWritesAfter(isFull ? 0 : Infinity);
    setIsDiskFull(isFull);
  }

  async function restartWithValue(key: string, value: string): Promise<void> {
    await replacePersistedValues(new Map(keyValueStore.values).set(key, value));
    location.reload();
  }

  function corruptToday(): Promise<void> {
    const today = getLocalDate(toZonedTimestamp(clock.getEpochMs(), clock.getTimeZone()));
    return restartWithValue(`entries/${today}`, '[{"truncated');
  }

  return (
    <PanelSection title="Data">
      <div className="button-row">
        <button onClick={() => preview.loadSampleData(90)}>Load 90 days</button>
        <button onClick={() => preview.loadSampleData(FIVE_YEAR_DAY_COUNT)}>Load five years</button>
        <button className="destructive" onClick={preview.resetDevice}>
          Reset
        </button>
        <button onClick={() => void corruptToday()}>Corrupt today</button>
        <button onClick={() => void restartWithValue('schemaVersion', '999')}>Newer version</button>
      </div>
      <CheckboxControl label="Disk is full" isChecked={isDiskFull} onChange={changeDiskState} />
      <CheckboxControl label="Reads fail" isChecked={isUnreadable} onChange={changeReadState} />
    </PanelSection>
  );
}

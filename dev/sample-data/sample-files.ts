import {
  BEARABLE_SAMPLE,
  createSampleCsv,
  OMRON_SAMPLE,
  VISIBLE_SAMPLE,
  type SampleFormat,
} from './sample-import-files';
import { FIVE_YEAR_DAY_COUNT, writeSampleJournal } from './write-sample-journal';
import { serializeBackup } from '../../src/domain/backup/backup-file';
import { completeTask } from '../../src/domain/tasks/task';
import { addDays } from '../../src/domain/time/local-date';
import { getLocalDate, toZonedTimestamp } from '../../src/domain/time/zoned-timestamp';
import { readJournalData } from '../../src/stores/backup/journal-tasks';
import { RootStore } from '../../src/stores/root-store';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import type { FakeClock } from '../fakes/fake-clock';

const SPREADSHEET_TEXT = `My readings
Date;Time;BP;BPM;Position;Weight;Notes
03/02/2026;8:05 AM;112/72;68;Lying;61.5;
03/02/2026;8:15 AM;104/70;109;Standing;;Dizzy after the shower
04/02/2026;8:10 AM;;;;61.3;Cuff battery was empty
05/02/2026;8:00 AM;70/110;71;Sitting;;
06/02/2026;9:30 PM;118/76;74;Sitting;;`;

interface SampleFile {
  label: string;
  name: string;
  createText: (clock: FakeClock) => string;
}

/** Returns the backup of everything that `services.keyValueStore` holds. */
export function createBackupText(services: FakeServices): string {
  const stores = new RootStore(services);
  const data = completeTask(readJournalData(stores));
  return completeTask(serializeBackup({ ...data, createdAt: stores.device.getZonedNow() }));
}

function createBackupFile(label: string, dayCount: number): SampleFile {
  return {
    label,
    name: 'journal-backup-sample.json',
    createText(clock) {
      const services = { ...createFakeServices(), clock };
      writeSampleJournal(services, dayCount);
      return createBackupText(services);
    },
  };
}

function createExportFile(label: string, sample: SampleFormat, dayCount: number): SampleFile {
  return {
    label,
    name: `${label.toLowerCase()}-export.csv`,
    createText(clock) {
      const today = getLocalDate(toZonedTimestamp(clock.getEpochMs(), clock.getTimeZone()));
      return createSampleCsv(sample, addDays(today, -1), dayCount);
    },
  };
}

export const SAMPLE_FILES: readonly SampleFile[] = [
  createBackupFile('90-day backup', 90),
  createBackupFile('Five-year backup', FIVE_YEAR_DAY_COUNT),
  createExportFile('Visible', VISIBLE_SAMPLE, 365),
  createExportFile('Bearable', BEARABLE_SAMPLE, 60),
  createExportFile('OMRON', OMRON_SAMPLE, 30),
  { label: 'Spreadsheet', name: 'My readings.csv', createText: () => SPREADSHEET_TEXT },
];

import type { createTestStores } from './create-test-stores';
import { createTextFile } from '../../dev/fakes/fake-file-picker-service';

type TestDevice = ReturnType<typeof createTestStores>;

/** Resolves to the state of the store after it has read the file. */
export async function pickFile(
  { stores, services }: TestDevice,
  storeName: 'restore' | 'imports',
  file,
) {
  const selection = stores[storeName].selectFile();
  services.filePicker.selectFile(file);
  await selection;
  return stores[storeName].state;
}

export function previewBackup(device: TestDevice, text: string) {
  return pickFile(device, 'restore', createTextFile('journal-backup.json', text));
}

export async function restoreBackup(device: TestDevice, text: string) {
  const { backup } = await previewBackup(device, text);
  await device.stores.restore.restoreBackup(backup);
  return device.stores.restore.state;
}

export function previewImport(device: TestDevice, lines: string[]) {
  return pickFile(device, 'imports', createTextFile('export.csv', lines.join('\n')));
}

export async function importCsv(device: TestDevice, lines: string[]) {
  const { file } = await previewImport(device, lines);
  await device.stores.imports.importFile(file);
  return device.stores.imports.state;
}

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { nativeFilePickerService } from './native-file-picker-service';
import { PICKED_DOCUMENT_RESULT } from '../../../dev/sample-data/document-picker-records';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function mockPickedDocument() {
  const file = { size: 2048, text: jest.fn().mockResolvedValue('Date,Pulse'), delete: jest.fn() };
  jest.mocked(File).mockImplementation(() => file);
  jest.mocked(getDocumentAsync).mockResolvedValue(PICKED_DOCUMENT_RESULT);
  return file;
}

test('resolves to undefined when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePickerService.pickFile()).toBeUndefined();
});

test('reports the name and size without reading the file', async () => {
  const file = mockPickedDocument();

  const selectedFile = await nativeFilePickerService.pickFile();

  expect(selectedFile).toMatchObject({ name: 'readings.csv', sizeBytes: 2048 });
  expect(file.text).not.toHaveBeenCalled();
});

test('reads the text at the URI that the picker returned', async () => {
  mockPickedDocument();

  const selectedFile = await nativeFilePickerService.pickFile();

  expect(await selectedFile.readText()).toBe('Date,Pulse');
  expect(File).toHaveBeenLastCalledWith(PICKED_DOCUMENT_RESULT.assets[0].uri);
});

test('deletes the copy', async () => {
  const file = mockPickedDocument();
  const selectedFile = await nativeFilePickerService.pickFile();

  selectedFile.deleteCopy();

  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('requests a cache copy only where the picker returns the original', async () => {
  mockPickedDocument();

  await nativeFilePickerService.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      copyToCacheDirectory: Platform.select({ ios: false, android: true }),
    }),
  );
});

import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { nativeFileSharingService } from './native-file-sharing-service';
import { createFakeServices } from '../../../dev/fakes/create-fake-services';
import { AppStore } from '../../stores/app-store';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const TEXT_FILE = { name: 'report.txt', mimeType: 'text/plain', content: 'Dizziness 6/10' };
const CSV_FILE = { name: 'report.csv', mimeType: 'text/csv', content: 'Date,Time' };
const PDF_DOCUMENT = {
  name: 'report.pdf',
  html: '<head></head>',
  pageSetup: { widthPt: 595, heightPt: 842, marginPt: 36 },
};

/** Writes where expo-print does on both platforms. */
async function writePrintOutput() {
  const directory = new Directory(Paths.cache, 'Print');
  directory.create({ idempotent: true });
  const file = new File(directory, 'A1B2.pdf');
  await file.write('%PDF');
  return { uri: file.uri, numberOfPages: 1 };
}

function listSharedFiles() {
  const { url, urls = [url] } = Share.open.mock.lastCall[0];
  return urls.map((fileUrl) => new File(fileUrl));
}

beforeEach(() => {
  nativeFileSharingService.deleteExportedFiles();
  printToFileAsync.mockImplementation(writePrintOutput);
  Share.open.mockResolvedValue({ success: true, message: 'OK' });
});

test('offers all written files in one share sheet', async () => {
  await nativeFileSharingService.shareFiles([TEXT_FILE, CSV_FILE]);

  expect(listSharedFiles().map((file) => [file.name, file.textSync()])).toEqual([
    ['report.txt', 'Dizziness 6/10'],
    ['report.csv', 'Date,Time'],
  ]);
});

test('passes a single file as url, which selects ACTION_SEND on Android', async () => {
  await nativeFileSharingService.shareFiles([TEXT_FILE]);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: expect.stringMatching(/\/exports\/report\.txt$/),
    type: 'text/plain',
    failOnCancel: false,
  });
});

test('reports a completed share', async () => {
  expect(await nativeFileSharingService.shareFiles([TEXT_FILE])).toBe('shared');
});

test('reports a dismissed share sheet as cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });

  expect(await nativeFileSharingService.shareFiles([TEXT_FILE])).toBe('cancelled');
  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ failOnCancel: false }));
});

test('shares a PDF under its name, also for a second time', async () => {
  await nativeFileSharingService.sharePdf(PDF_DOCUMENT);

  await nativeFileSharingService.sharePdf(PDF_DOCUMENT);

  expect(listSharedFiles().map((file) => [file.name, file.textSync()])).toEqual([
    ['report.pdf', '%PDF'],
  ]);
});

test('passes the page setup and a fixed text zoom in the form that the platform reads', async () => {
  await nativeFileSharingService.sharePdf(PDF_DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
    html: Platform.select({
      ios: '<head></head>',
      android: '<head><style>@page { size: 595pt 842pt; margin: 36pt; }</style></head>',
    }),
  });
});

test('Erase all data deletes shared files and the output of an interrupted print', async () => {
  const appStore = new AppStore({ ...createFakeServices(), fileSharing: nativeFileSharingService });
  appStore.startStores();
  await nativeFileSharingService.shareFiles([TEXT_FILE, CSV_FILE]);
  await nativeFileSharingService.sharePdf(PDF_DOCUMENT);
  await writePrintOutput();

  await appStore.eraseAllData();

  expect(Paths.cache.list()).toEqual([]);
});

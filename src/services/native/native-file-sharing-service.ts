import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { addPageRule } from '../../domain/report/page-setup';
import type {
  FileSharingService,
  PdfDocument,
  ShareResult,
  TextFile,
} from '../file-sharing-service';

// Both are in the cache directory, the only private one that react-native-share exposes on Android.
const EXPORT_DIRECTORY_NAME = 'exports';
const EXPO_PRINT_DIRECTORY_NAME = 'Print';

function prepareExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, name);
}

async function writeTextFile({ name, content }: TextFile): Promise<File> {
  const file = prepareExportFile(name);
  await file.write(content);
  return file;
}

async function printPdfFile({ name, html, pageSetup }: PdfDocument): Promise<File> {
  const { widthPt, heightPt, marginPt } = pageSetup;
  const { uri } = await printToFileAsync({
    // Android ignores `margins` and reads the CSS rule.
    html: Platform.OS === 'android' ? addPageRule(html, pageSetup) : html,
    width: widthPt,
    height: heightPt,
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
    // Android's WebView otherwise multiplies font sizes, but not column widths, by the font scale.
    textZoom: 100,
  });
  // expo-print gives its output a random name.
  const file = prepareExportFile(name);
  await new File(uri).move(file, { overwrite: true });
  return file;
}

/** Leaves `files` in the cache: on Android this resolves before the chosen app has read them. */
async function openShareSheet(files: File[], mimeType: string | undefined): Promise<ShareResult> {
  const urls = files.map((file) => file.uri);
  const { success } = await Share.open({
    // On Android, `urls` selects ACTION_SEND_MULTIPLE, which omits apps that accept only one file.
    ...(urls.length === 1 ? { url: urls[0] } : { urls }),
    // If the files' extensions denote other types, react-native-share widens this to a wildcard.
    type: mimeType,
    failOnCancel: false,
  });
  return success ? 'shared' : 'cancelled';
}

export const nativeFileSharingService: FileSharingService = {
  async shareFiles(files) {
    return openShareSheet(await Promise.all(files.map(writeTextFile)), files[0]?.mimeType);
  },

  async sharePdf(pdfDocument) {
    return openShareSheet([await printPdfFile(pdfDocument)], 'application/pdf');
  },

  deleteExportedFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, EXPO_PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

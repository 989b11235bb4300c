import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePickerService } from '../file-picker-service';

// Android document providers report CSV and JSON files under any of these types.
const MIME_TYPES = [
  'text/*',
  'application/json',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const nativeFilePickerService: FilePickerService = {
  async pickFile() {
    const { assets } = await getDocumentAsync({
      type: MIME_TYPES,
      // The iOS picker already returns a copy, which a second copy would leave behind. Without this
      // option, Android returns the URI of the original, which `deleteCopy` must never receive.
      copyToCacheDirectory: Platform.OS !== 'ios',
    });
    const asset = assets?.[0];
    if (!asset) return undefined;

    const file = new File(asset.uri);
    return {
      name: asset.name,
      // An Android provider can omit `asset.size`.
      sizeBytes: file.size,
      readText: () => file.text(),
      deleteCopy: () => file.delete(),
    };
  },
};

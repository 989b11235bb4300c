import { Directory, Paths } from 'expo-file-system';

import type { FileSharingService } from '../file-sharing-service';

export const nativeFileSharingService: FileSharingService = {
  deleteExportedFiles() {
    const exportDirectory = new Directory(Paths.cache, 'exports');
    if (exportDirectory.exists) exportDirectory.delete();
  },
};

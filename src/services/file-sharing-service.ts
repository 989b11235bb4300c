export interface FileSharingService {
  /** Deletes every file that the app wrote to the cache for sharing. */
  deleteExportedFiles: () => void;
}

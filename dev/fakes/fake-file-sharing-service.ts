import type { FileSharingService } from '../../src/services/file-sharing-service';

export class FakeFileSharingService implements FileSharingService {
  cachedFileNames: string[] = [];

  deleteExportedFiles(): void {
    this.cachedFileNames = [];
  }
}

import { FakeState } from './fake-state';
import { addPageRule } from '../../src/domain/report/page-setup';
import type {
  FileSharingService,
  PdfDocument,
  ShareResult,
  TextFile,
} from '../../src/services/file-sharing-service';

interface FileSharingState {
  /** The files in the open share sheet; undefined while it is closed. */
  sheetFiles?: readonly TextFile[];
  isWriteFailing: boolean;
}

/** A share stays pending until `closeShareSheet`, as on a phone. */
export class FakeFileSharingService implements FileSharingService {
  readonly state = new FakeState<FileSharingState>({ isWriteFailing: false });
  cachedFileNames: string[] = [];
  private resolveShare: ((result: ShareResult) => void) | undefined;

  get sheetFiles(): readonly TextFile[] {
    return this.state.value.sheetFiles ?? [];
  }

  shareFiles(files: readonly TextFile[]): Promise<ShareResult> {
    if (this.state.value.isWriteFailing) {
      return Promise.reject(new Error('Cannot write to the cache directory: no space left'));
    }
    this.cachedFileNames.push(...files.map((file) => file.name));
    this.state.updateValue({ sheetFiles: files });
    return new Promise((resolve) => {
      this.resolveShare = resolve;
    });
  }

  /** Shares the HTML that a phone would print, as `<name>.html`. */
  sharePdf({ name, html, pageSetup }: PdfDocument): Promise<ShareResult> {
    const content = addPageRule(html, pageSetup);
    return this.shareFiles([{ name: `${name}.html`, mimeType: 'text/html', content }]);
  }

  closeShareSheet(result: ShareResult): void {
    if (!this.state.value.sheetFiles) throw new Error('The share sheet is not open');
    this.state.updateValue({ sheetFiles: undefined });
    this.resolveShare?.(result);
  }

  deleteExportedFiles(): void {
    this.cachedFileNames = [];
  }
}

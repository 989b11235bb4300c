import type { PageSetup } from '../domain/report/page-setup';

export interface TextFile {
  /** Includes the extension, from which iOS derives the file's type. */
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

export interface PdfDocument {
  name: string;
  html: string;
  pageSetup: PageSetup;
}

/** On Android, `shared` means that the user chose an app; its outcome is not reported. */
export type ShareResult = 'shared' | 'cancelled';

export interface FileSharingService {
  /** Offers all `files` in one share sheet. Rejects if a file cannot be written or shared. */
  shareFiles: (files: readonly TextFile[]) => Promise<ShareResult>;
  /** Prints `html` to a PDF file and offers it in the share sheet. */
  sharePdf: (pdfDocument: PdfDocument) => Promise<ShareResult>;
  /** Deletes every file that the app wrote to the cache for sharing or printing. */
  deleteExportedFiles: () => void;
}

import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { SystemDialog } from './system-dialog';
import type { TextFile } from '../../src/services/file-sharing-service';
import type { FakeFileSharingService } from '../fakes/fake-file-sharing-service';

function createFileUrl(content: string, mimeType: string): string {
  return URL.createObjectURL(new Blob([content], { type: `${mimeType};charset=utf-8` }));
}

function isHtmlFile(file: TextFile): boolean {
  return file.mimeType === 'text/html';
}

function openFile(file: TextFile): void {
  // A browser downloads text/csv instead of showing it.
  window.open(createFileUrl(file.content, isHtmlFile(file) ? file.mimeType : 'text/plain'));
}

function downloadFile({ name, mimeType, content }: TextFile): void {
  const link = document.createElement('a');
  link.href = createFileUrl(content, mimeType);
  link.download = name;
  link.click();
}

export const ShareSheet = observer(function ShareSheet({
  fileSharing,
}: {
  fileSharing: FakeFileSharingService;
}): ReactNode {
  const { sheetFiles } = fileSharing.state.value;
  if (!sheetFiles) return null;
  return (
    <SystemDialog
      title="Share"
      buttons={[
        { label: 'Cancel', onClick: () => fileSharing.closeShareSheet('cancelled') },
        { label: 'Done', onClick: () => fileSharing.closeShareSheet('shared') },
      ]}
    >
      {sheetFiles.map((file) => (
        <div key={file.name} className="shared-file">
          <span>{file.name}</span>
          <button aria-label={`Open ${file.name}`} onClick={() => openFile(file)}>
            Open
          </button>
          <button aria-label={`Download ${file.name}`} onClick={() => downloadFile(file)}>
            Download
          </button>
        </div>
      ))}
      {sheetFiles.some(isHtmlFile) && (
        <p>A phone shares a PDF. In the preview, open this page and print it.</p>
      )}
    </SystemDialog>
  );
});

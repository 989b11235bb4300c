import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { SystemDialog } from './system-dialog';
import type { FakeServices } from '../fakes/create-fake-services';
import { createTextFile } from '../fakes/fake-file-picker-service';
import { SAMPLE_FILES } from '../sample-data/sample-files';

export const FilePickerDialog = observer(function FilePickerDialog({
  services: { filePicker, clock },
}: {
  services: FakeServices;
}): ReactNode {
  if (!filePicker.state.value.isOpen) return null;

  function selectBrowserFile(file: File | undefined): void {
    if (file)
      filePicker.selectFile({ name: file.name, sizeBytes: file.size, readText: () => file.text() });
  }

  return (
    <SystemDialog
      title="Files"
      buttons={[{ label: 'Cancel', onClick: () => filePicker.cancelSelection() }]}
    >
      <input
        type="file"
        aria-label="File on this computer"
        style={{ maxWidth: '100%' }}
        onChange={(event) => selectBrowserFile(event.target.files?.[0])}
      />
      <p>Or use a sample file:</p>
      <div className="button-row">
        {SAMPLE_FILES.map(({ label, name, createText }) => (
          <button
            key={label}
            onClick={() => filePicker.selectFile(createTextFile(name, createText(clock)))}
          >
            {label}
          </button>
        ))}
      </div>
    </SystemDialog>
  );
});

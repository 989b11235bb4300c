import { FakeState } from './fake-state';
import type { FilePickerService, SelectedFile } from '../../src/services/file-picker-service';

type SelectableFile = Omit<SelectedFile, 'deleteCopy'>;

export function createTextFile(name: string, text: string): SelectableFile {
  return {
    name,
    sizeBytes: new TextEncoder().encode(text).length,
    readText: () => Promise.resolve(text),
  };
}

export class FakeFilePickerService implements FilePickerService {
  readonly state = new FakeState({ isOpen: false });
  readonly copiedFileNames = new Set<string>();
  private resolveRequest: ((file: SelectedFile | undefined) => void) | undefined;

  pickFile(): Promise<SelectedFile | undefined> {
    // expo-document-picker rejects a second request while its picker is open.
    if (this.state.value.isOpen) return Promise.reject(new Error('The picker is already open'));
    this.state.updateValue({ isOpen: true });
    return new Promise((resolve) => {
      this.resolveRequest = resolve;
    });
  }

  selectFile(file: SelectableFile): void {
    this.copiedFileNames.add(file.name);
    this.closePicker({ ...file, deleteCopy: () => this.copiedFileNames.delete(file.name) });
  }

  cancelSelection(): void {
    this.closePicker(undefined);
  }

  private closePicker(file: SelectedFile | undefined): void {
    if (!this.state.value.isOpen) throw new Error('The picker is not open');
    this.state.updateValue({ isOpen: false });
    this.resolveRequest?.(file);
  }
}

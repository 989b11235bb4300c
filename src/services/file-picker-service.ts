/** The app's temporary copy of a file that the user selected. */
export interface SelectedFile {
  name: string;
  sizeBytes: number;
  readText: () => Promise<string>;
  /** Leaves the user's original file unchanged. */
  deleteCopy: () => void;
}

export interface FilePickerService {
  /** Shows the system file picker. Cancelling it resolves to undefined. */
  pickFile: () => Promise<SelectedFile | undefined>;
}

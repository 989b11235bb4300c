import type { DocumentPickerSuccessResult } from 'expo-document-picker';

/** The result for an Android provider that reports no size. */
export const PICKED_DOCUMENT_RESULT: DocumentPickerSuccessResult = {
  canceled: false,
  assets: [
    {
      name: 'readings.csv',
      uri: 'file:///cache/DocumentPicker/0b6f6c1e-52c7-4f0e-9d55-7a3c2f1e8b44.csv',
      mimeType: 'text/comma-separated-values',
      lastModified: 1_799_516_460_000,
    },
  ],
};

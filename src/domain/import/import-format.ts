import type { EntryCollector } from './entry-collector';
import type { Column, ImportRow } from './import-row';

export interface ImportFormat {
  /** Becomes the `sourceName` of each entry. */
  sourceName: string;
  /** Header names in order of preference, as `toKeyword` returns them. */
  columnAliases: readonly (readonly [Column, readonly string[]])[];
  /** A header must have at least one of the `columns` of each requirement. */
  requirements: readonly { label: string; columns: readonly Column[] }[];
  /** Tells the user how rows become entries, apart from rating scales. */
  conversionNote: string;
  /** Throws SkippedRowError, before it changes `collector`, if the row cannot be imported. */
  readRow: (row: ImportRow, collector: EntryCollector) => void;
}

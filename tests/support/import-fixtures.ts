import { parseImportFile } from '../../src/domain/import/parse-import-file';

export const IMPORT_OPTIONS = { timeZone: 'America/Los_Angeles', locale: 'en-US' };
export const VISIBLE_HEADER = 'observation_date,tracker_name,tracker_category,observation_value';
export const BEARABLE_HEADER = 'date,time of day,category,rating/amount,detail,notes';

/** Throws unless the lines parse without a question or an error. */
export function parseCsvLines(lines: string[], options = {}) {
  const result = parseImportFile(lines.join('\n'), { ...IMPORT_OPTIONS, ...options });
  if (result.status !== 'parsed') throw new Error(`Unexpected result ${JSON.stringify(result)}`);
  return result;
}

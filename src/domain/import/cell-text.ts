const EMPTY_CELL_PATTERN = /^(?:[-–—]+|null|n\/a)$/i;

/** Returns an empty string for an absent cell and for a placeholder such as `-` or `null`. */
export function cleanCell(cell = ''): string {
  const text = cell.trim();
  return text === '' || EMPTY_CELL_PATTERN.test(text) ? '' : text.replaceAll('\u00a0', ' ');
}

/** Reduces a column or category name to letters and digits: "SYS (mmHg)" and "Sys mmHg" give "sys". */
export function toKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|\[[^[\]]*\]|[^a-z0-9]/g, '')
    .replace(/(.)(?:mmhg|bpm)$/, '$1');
}

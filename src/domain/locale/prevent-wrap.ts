/** Replaces each space between a number and the following word in `text` with a no-break space. */
export function preventUnitWrap(text: string): string {
  return text.replace(/(\d) (?=[a-z])/gi, '$1\u00a0');
}

/** Replaces each space between a month and the following number in `text` with a no-break space. */
export function preventDateWrap(text: string): string {
  return text.replace(/([a-z]) (?=\d)/gi, '$1\u00a0');
}

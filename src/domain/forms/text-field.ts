/** Inputs set no `maxLength`, because it would truncate pasted text without a message. */
export function validateTextLength(
  text: string,
  label: string,
  maxLength: number,
): string | undefined {
  const { length } = text.trim();
  if (length <= maxLength) return undefined;
  return `${label} can have up to ${maxLength} characters. This one has ${length}.`;
}

/** Values of Apple's `HKError.Code`. */
const ERROR_CODES = { invalidArgument: 3, databaseInaccessible: 6, noData: 11 };

/** Nitro passes an NSError to JavaScript as its description, without a separate code. */
export function isHealthKitError(error: unknown, name: keyof typeof ERROR_CODES): boolean {
  return String(error).includes(`Domain=com.apple.healthkit Code=${ERROR_CODES[name]} `);
}

/** Matches the messages of the library's anchor decoder. */
export function isInvalidAnchorError(error: unknown): boolean {
  return /Invalid base64 string|Error recreating HKQueryAnchor/.test(String(error));
}

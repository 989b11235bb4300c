/** The library maps Kotlin's IllegalArgumentException to this code. */
export function isInvalidArgumentError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ARGUMENT_VALIDATION_ERROR';
}

const ERROR_TYPE_PATTERN = /^[A-Za-z]{1,64}$/;
const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+\)?|\(native\))$/;

function listStackFrames({ stack = '', message }: Error): string[] {
  // A stack begins with the message, whose lines can look like frames.
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
}

/** Returns an Error with only the type and stack frames of `thrownValue`. Its message is the type. */
export function redactError(thrownValue: unknown): Error {
  const isError = thrownValue instanceof Error;
  const type =
    isError && ERROR_TYPE_PATTERN.test(thrownValue.name) ? thrownValue.name : 'UnknownError';
  const redactedError = new Error(type);
  redactedError.name = type;
  redactedError.stack = [type, ...listStackFrames(isError ? thrownValue : redactedError)].join(
    '\n',
  );
  return redactedError;
}

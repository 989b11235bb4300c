import { redactError } from './redact-error';

const FRAME = '    at saveEntry (address at main.jsbundle:1:2345)';

function createError(message) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${FRAME}` });
}

test('replaces the message with the error type', () => {
  expect(redactError(createError('heartRate 143')).message).toBe('TypeError');
});

test.each(['heartRate 143', 'note:\n  at the gym 10:30:15'])(
  'keeps only the frames of an error with the message %j',
  (message) => {
    expect(redactError(createError(message)).stack).toBe(`TypeError\n${FRAME}`);
  },
);

test('drops the cause', () => {
  expect(redactError(new Error('Failed', { cause: 'heartRate 143' })).cause).toBeUndefined();
});

test('drops a thrown value that is not an Error', () => {
  expect(redactError('heartRate 143').message).toBe('UnknownError');
});

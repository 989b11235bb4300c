import { format } from 'node:util';

// Saturday, January 9, 2027, 09:41 in America/Los_Angeles, which is FakeClock's time zone.
const START_TIME = '2027-01-09T09:41:00-08:00';

const consoleErrors: string[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  jest.spyOn(console, 'error').mockImplementation((...args) => consoleErrors.push(format(...args)));
});

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n')}`);
});

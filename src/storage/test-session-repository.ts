import type { JsonStorage } from './json-storage';
import type { Repository } from './repository';
import { testSessionSchema, type TestSession } from '../domain/standing-test/test-session';

const SESSION_KEY = 'standingTestSession';

/** The key exists only while a standing test is in progress. */
export function createTestSessionRepository(
  storage: JsonStorage,
): Repository<TestSession | undefined> {
  return {
    readValue: () => storage.readValue(SESSION_KEY, testSessionSchema),
    writeValue: (session) =>
      session
        ? storage.writeValue(SESSION_KEY, testSessionSchema.parse(session))
        : storage.removeValue(SESSION_KEY),
  };
}

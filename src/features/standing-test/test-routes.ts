import { useLocalSearchParams, type Href } from 'expo-router';

import type { StandingTestEntry } from '../../domain/standing-test/standing-test-entry';
import { getLocalDate } from '../../domain/time/zoned-timestamp';
import { useStores } from '../../stores/store-context';

/** `origin` marks a result that replaces the timer, as opposed to a reopened one. */
export function getTestHref(
  screenName: 'result' | 'edit',
  { id, occurredAt }: Pick<StandingTestEntry, 'id' | 'occurredAt'>,
  extraParams?: { origin: 'timer' },
): Href {
  return {
    pathname: `/standing-test/${screenName}`,
    params: { date: getLocalDate(occurredAt), id, ...extraParams },
  };
}

/** Returns the test that the route's `date` and `id` parameters address. Call it in an observer. */
export function useRouteTest(): StandingTestEntry | undefined {
  const { date, id } = useLocalSearchParams<{ date?: string; id?: string }>();
  const { journal } = useStores();
  const entry = date && id ? journal.findEntry(date, id) : undefined;
  return entry?.kind === 'standingTest' ? entry : undefined;
}

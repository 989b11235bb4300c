import { useFocusEffect, useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTestHref } from './test-routes';
import { getEntryDate } from '../../domain/entries/entry';
import { formatDate } from '../../domain/locale/format-date';
import { formatSignedInteger } from '../../domain/locale/format-number';
import { formatStandingTestEntry } from '../../domain/standing-test/format-standing-test-entry';
import type { StandingTestEntry } from '../../domain/standing-test/standing-test-entry';
import { summarizeStandingTest } from '../../domain/standing-test/summarize-standing-test';
import { findEarlierTests } from '../../stores/find-earlier-tests';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ValueText } from '../../ui/value-text';

/** Returns undefined while loading. Reloads on focus, after an earlier test may have been edited. */
function useEarlierTests(entry: StandingTestEntry): StandingTestEntry[] | undefined {
  const { journal } = useStores();
  const [earlierTests, setEarlierTests] = useState<StandingTestEntry[]>();
  useFocusEffect(
    useCallback(() => {
      void findEarlierTests(journal, entry).then(setEarlierTests);
    }, [journal, entry]),
  );
  return earlierTests;
}

function TestRise({ title, test }: { title: string; test: StandingTestEntry }): ReactNode {
  const { maxHeartRateRise, isComplete } = summarizeStandingTest(test);
  return (
    <View style={styles.rise}>
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
      {maxHeartRateRise !== undefined && (
        <ValueText variant="section" value={formatSignedInteger(maxHeartRateRise)} unit="bpm" />
      )}
      {!isComplete && <Text variant="caption">Incomplete</Text>}
    </View>
  );
}

export const EarlierTestsCard = observer(function EarlierTestsCard({
  entry,
}: {
  entry: StandingTestEntry;
}): ReactNode {
  const router = useRouter();
  const { locale } = useStores().device;
  const earlierTests = useEarlierTests(entry);

  if (!earlierTests?.length) {
    return (
      <Card>
        <Text variant="secondary" color="textSecondary">
          {earlierTests
            ? 'No test in the year before this one to compare.'
            : 'Looking for earlier tests…'}
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <Columns>
        {earlierTests.map((test) => {
          const dateText = formatDate(getEntryDate(test), 'monthDay', locale);
          const { title, details } = formatStandingTestEntry(test);
          return (
            <Touchable
              key={test.id}
              label={`${dateText}, ${title}, ${details}`}
              onPress={() => router.push(getTestHref('result', test))}
            >
              <TestRise title={dateText} test={test} />
            </Touchable>
          );
        })}
        <View accessible>
          <TestRise title="This test" test={entry} />
        </View>
      </Columns>
    </Card>
  );
});

const styles = StyleSheet.create({
  rise: { gap: spacing.xxs },
});

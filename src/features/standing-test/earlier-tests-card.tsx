import { useFocusEffect, useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTestHref } from './test-routes';
import { getEntryDate } from '../../domain/entries/entry';
import { formatDate } from '../../domain/locale/format-date';
import { formatSignedInteger } from '../../domain/locale/format-number';
import type { StandingTestEntry } from '../../domain/standing-test/standing-test-entry';
import { summarizeStandingTest } from '../../domain/standing-test/summarize-standing-test';
import { findEarlierTests } from '../../stores/standing-test/find-earlier-tests';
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

interface TestRiseProps {
  title: string;
  test: StandingTestEntry;
  onPress?: () => void;
}

function TestRise({ title, test, onPress }: TestRiseProps): ReactNode {
  const { maxHeartRateRise, isComplete } = summarizeStandingTest(test);
  if (maxHeartRateRise === undefined) return null;

  const riseText = formatSignedInteger(maxHeartRateRise);
  const content = (
    <View style={styles.rise}>
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
      <ValueText variant="section" value={riseText} unit="bpm" />
      {!isComplete && (
        <Text variant="caption" color="textSecondary">
          Incomplete
        </Text>
      )}
    </View>
  );
  if (!onPress) return <View accessible>{content}</View>;
  return (
    <Touchable
      label={`${title}, ${riseText} bpm${isComplete ? '' : ', Incomplete'}`}
      onPress={onPress}
    >
      {content}
    </Touchable>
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
            ? 'No earlier test within a year to compare with.'
            : 'Looking for earlier tests…'}
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <Columns gap={spacing.lg}>
        {earlierTests.map((test) => (
          <TestRise
            key={test.id}
            title={formatDate(getEntryDate(test), 'monthDay', locale)}
            test={test}
            onPress={() => router.push(getTestHref('result', test))}
          />
        ))}
        <TestRise title="This test" test={entry} />
      </Columns>
    </Card>
  );
});

const styles = StyleSheet.create({
  rise: { gap: spacing.xxs },
});

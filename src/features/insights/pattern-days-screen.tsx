import { useLocalSearchParams, useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { InsightsLoader } from './insights-loader';
import { PatternDay } from './pattern-day';
import { PatternHeading } from './pattern-heading';
import type { FormattedPattern } from '../../domain/insights/format-pattern';
import { formatCount } from '../../domain/locale/format-number';
import { preventUnitWrap } from '../../domain/locale/prevent-wrap';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/choice-chips';
import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../ui/screen/stack-screen';
import { SectionHeader } from '../../ui/section-header';

const GROUP_FIELDS = ['exposedGroup', 'unexposedGroup'] as const;

function PatternDays({ pattern }: { pattern: FormattedPattern }): ReactNode {
  const [groupField, setGroupField] = useState<(typeof GROUP_FIELDS)[number]>('exposedGroup');
  const { dates, valueTexts, meanText, unitText } = pattern[groupField];
  const days = dates.map((date, index) => ({ date, valueText: valueTexts[index] ?? '' }));
  return (
    <>
      <Card>
        <PatternHeading pattern={pattern} />
        <View role="radiogroup" aria-label="Days to show">
          <ChoiceChips
            options={GROUP_FIELDS}
            getTitle={(field) => preventUnitWrap(pattern[field].label)}
            value={groupField}
            onSelect={setGroupField}
          />
        </View>
      </Card>
      <SectionHeader
        title={formatCount(dates.length, 'day')}
        caption={`Average ${meanText}${unitText}`}
      />
      {days.toReversed().map((day) => (
        <PatternDay key={day.date} {...day} lagDays={pattern.lagDays} />
      ))}
    </>
  );
}

export function PatternDaysScreen(): ReactNode {
  const router = useRouter();
  const { patternId } = useLocalSearchParams<{ patternId?: string }>();
  return (
    <StackScreen title="The days">
      <InsightsLoader>
        {({ patternAnalysis }) => {
          const pattern = patternAnalysis.patterns.find(({ id }) => id === patternId);
          if (pattern) return <PatternDays pattern={pattern} />;
          return (
            <Card>
              <EmptyState
                icon={Search}
                title="This pattern no longer shows"
                message="Patterns change as days are added or edited."
                action={{ title: 'Open Insights', onPress: () => router.dismissTo('/insights') }}
              />
            </Card>
          );
        }}
      </InsightsLoader>
    </StackScreen>
  );
}

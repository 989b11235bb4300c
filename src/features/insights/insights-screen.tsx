import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';

import { CheckInPrompt } from './check-in-prompt';
import { InsightsLoader } from './insights-loader';
import { PatternList } from './pattern-list';
import { TimeOfDaySection } from './time-of-day-section';
import { TriggerSection } from './trigger-section';
import { WeeklySection } from './weekly-section';
import { CorruptDataBanner } from '../../components/corrupt-data-banner';
import { PATTERN_DAY_COUNT } from '../../domain/insights/analyze-patterns';
import { useStores } from '../../stores/store-context';
import { IconButton } from '../../ui/icon-button';
import { StackScreen } from '../../ui/screen/stack-screen';
import { SectionHeader } from '../../ui/section-header';

export function InsightsScreen(): ReactNode {
  const router = useRouter();
  const { insights } = useStores();
  // Otherwise the next visit would begin with an outdated snapshot.
  useEffect(() => () => insights.clearInsights(), [insights]);

  return (
    <StackScreen
      title="Insights"
      headerAction={
        <IconButton
          label="How insights work"
          icon={Info}
          onPress={() => router.navigate('/insights/method')}
        />
      }
    >
      <CorruptDataBanner />
      <SectionHeader title="Patterns in your journal" caption={`Last ${PATTERN_DAY_COUNT} days`} />
      <InsightsLoader>
        {({ patternAnalysis, hasRegularCheckIns, weeklyComparisons, symptomCounts }) => (
          <>
            <PatternList analysis={patternAnalysis} />
            {!hasRegularCheckIns && <CheckInPrompt />}
            <WeeklySection comparisons={weeklyComparisons} />
            <TriggerSection symptomCounts={symptomCounts} />
            <TimeOfDaySection symptomCounts={symptomCounts} />
          </>
        )}
      </InsightsLoader>
    </StackScreen>
  );
}

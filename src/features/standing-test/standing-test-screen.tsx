import { Redirect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { BaselineStep } from './baseline-step';
import { PreparationStep } from './preparation-step';
import { RestStep } from './rest-step';
import { StandingStep } from './standing-step';
import { getTestHref } from './test-routes';
import { useStores } from '../../stores/store-context';

export const StandingTestScreen = observer(function StandingTestScreen(): ReactNode {
  const { session, dueMinute, lastSavedEntry } = useStores().standingTest;
  const [savedEntryAtMount] = useState(lastSavedEntry);

  if (lastSavedEntry && lastSavedEntry !== savedEntryAtMount) {
    return <Redirect href={getTestHref('result', lastSavedEntry, { origin: 'timer' })} />;
  }
  if (!session) return <PreparationStep />;
  if (session.phase === 'standing') return <StandingStep session={session} />;
  if (session.hasRestTimer && dueMinute === undefined) return <RestStep />;
  return <BaselineStep session={session} />;
});

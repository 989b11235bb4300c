import { useRouter } from 'expo-router';
import Bed from 'lucide-react-native/icons/bed';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useState, type ReactNode } from 'react';

import { ContextFields } from './context-fields';
import { MuteButton } from './mute-button';
import { SafetyCard } from './safety-card';
import type { TestContext } from '../../domain/standing-test/standing-test-entry';
import { REST_DURATION_MINUTES } from '../../domain/standing-test/test-session';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { ListCard } from '../../ui/list-card';
import { InfoRow, ListRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';

export function PreparationStep(): ReactNode {
  const router = useRouter();
  const { standingTest, feedback } = useStores();
  const [context, setContext] = useState<TestContext>({});

  function startLying(hasRestTimer: boolean): void {
    feedback.attemptWrite(() => standingTest.startLying(context, { hasRestTimer }));
  }

  return (
    <StackScreen
      title="Standing test"
      dismissType="close"
      headerAction={<MuteButton />}
      footer={
        <Columns weights={[1, 2]}>
          <Button title="Skip rest" variant="tinted" onPress={() => startLying(false)} />
          <Button title="Start rest timer" onPress={() => startLying(true)} />
        </Columns>
      }
    >
      <ListCard>
        <InfoRow
          icon={Bed}
          title={`1. Lie down for ${REST_DURATION_MINUTES}\u00a0minutes`}
          subtitle="Keep your watch or cuff within reach."
        />
        <InfoRow
          icon={HeartPulse}
          title="2. Take your lying heart rate"
          subtitle="Blood pressure is optional."
        />
        <InfoRow
          icon={PersonStanding}
          title="3. Stand still for up to 10 minutes"
          subtitle="Measure at 1, 3, 5 and 10 minutes."
        />
      </ListCard>
      <SafetyCard />
      <Card>
        <ContextFields context={context} onChange={setContext} />
      </Card>
      <ListCard>
        <ListRow
          icon={NotebookPen}
          tone="note"
          title="Enter a finished test"
          onPress={() => router.navigate('/standing-test/new')}
        />
      </ListCard>
    </StackScreen>
  );
}

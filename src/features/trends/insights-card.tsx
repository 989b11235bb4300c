import { useRouter } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';

import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';

export function InsightsCard(): ReactNode {
  const router = useRouter();
  return (
    <ListCard>
      <ListRow
        icon={Lightbulb}
        title="Insights"
        subtitle="Patterns, triggers and your week"
        onPress={() => router.navigate('/insights')}
      />
    </ListCard>
  );
}

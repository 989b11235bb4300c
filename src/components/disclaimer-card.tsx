import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { Card } from '../ui/card';
import { CardTitle } from '../ui/card-title';
import { Text } from '../ui/text';

export function DisclaimerCard(): ReactNode {
  return (
    <Card>
      <CardTitle icon={Stethoscope} title="Not medical advice" />
      <Text variant="control" weight="regular" color="textSecondary">
        This app records what you enter. It does not diagnose or treat. In an emergency, call your
        local emergency number.
      </Text>
    </Card>
  );
}

import Armchair from 'lucide-react-native/icons/armchair';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SAFETY_ADVICE_TEXT } from '../../domain/standing-test/test-prompts';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

const SAFETY_ITEMS = [
  { icon: Armchair, text: 'Stay next to a bed or chair.' },
  { icon: Users, text: 'Have someone nearby.' },
  { icon: TriangleAlert, text: SAFETY_ADVICE_TEXT },
  { icon: CloudRain, text: 'Skip the test on a very bad day.' },
];

export function SafetyCard(): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.saltTint }]}>
      <Text role="heading" weight="semibold">
        Stay safe
      </Text>
      {SAFETY_ITEMS.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <Icon icon={icon} color="salt" size={18} />
          <Text variant="secondary" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

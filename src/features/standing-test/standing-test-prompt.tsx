import { usePathname, useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatPromptText } from '../../domain/standing-test/test-prompts';
import { useStores } from '../../stores/store-context';
import { announceMessage } from '../../ui/announce-message';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { BOTTOM_BAR_CLEARANCE, FLOATING_SHADOW, radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** Announces each prompt, and shows it above any screen while the test is minimized. */
export const StandingTestPrompt = observer(function StandingTestPrompt(): ReactNode {
  const router = useRouter();
  const { colors } = useTheme();
  const isMinimized = usePathname() !== '/standing-test';
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.lg) + BOTTOM_BAR_CLEARANCE;
  const { dueMinute } = useStores().standingTest;
  const promptText = dueMinute === undefined ? undefined : formatPromptText(dueMinute);

  useEffect(() => {
    if (promptText) announceMessage(promptText);
  }, [promptText]);

  if (!promptText || !isMinimized) return null;
  return (
    <Touchable
      label={promptText}
      onPress={() => router.navigate('/standing-test')}
      style={[styles.prompt, { bottom, backgroundColor: colors.accent }]}
    >
      <Icon icon={PersonStanding} color="onAccent" />
      <Text variant="navigationTitle" color="onAccent" style={styles.text}>
        {promptText}
      </Text>
      <Icon icon={ChevronRight} color="onAccent" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  prompt: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.button,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1 },
});

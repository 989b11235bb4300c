import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisclaimerCard } from '../../components/disclaimer-card';
import { Footnote } from '../../ui/footnote';
import { PulseIllustration } from '../../ui/pulse-illustration';
import { StackScreen } from '../../ui/screen/stack-screen';
import { spacing } from '../../ui/tokens';

export function NoticeScreen(): ReactNode {
  return (
    <StackScreen title="Medical notice">
      <View style={styles.illustration}>
        <PulseIllustration width={240} />
      </View>
      <DisclaimerCard />
      <Footnote text="Trends, insights and reports describe what you logged. Talk with your care team before you change medication, salt, fluid or exercise." />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingVertical: spacing.lg },
});

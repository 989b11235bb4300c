import { use, type ReactNode } from 'react';
import { Switch as NativeSwitch, StyleSheet, View } from 'react-native';

import { SelectionFeedbackContext } from './selection-feedback';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE } from './tokens';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const playFeedback = use(SelectionFeedbackContext);
  return (
    <View style={styles.container}>
      <NativeSwitch
        aria-label={label}
        value={isOn}
        onValueChange={(value) => {
          playFeedback?.();
          onChange(value);
        }}
        trackColor={{ false: colors.outline, true: colors.accent }}
        ios_backgroundColor={colors.outline}
        thumbColor={colors.onInverse}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TARGET_SIZE, alignItems: 'flex-start', justifyContent: 'center' },
});

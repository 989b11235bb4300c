import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../theme';

const BACKDROP_OPACITY = 0.55;

// The second tap of a double tap on the opening button lands on the backdrop.
const DOUBLE_TAP_INTERVAL_MS = 500;

export function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  const [isPressEnabled, setIsPressEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsPressEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, BACKDROP_OPACITY], Extrapolation.CLAMP),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, animatedStyle]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isPressEnabled ? onPress : undefined}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

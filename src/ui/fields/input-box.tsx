import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { Focusable } from '../scroll-target';
import { getFontStyle, Text } from '../text';
import { useTheme } from '../theme';
import { radius, spacing } from '../tokens';
import { TEXT_VARIANTS, type TextVariant } from '../typography';

export type InputOptions = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
>;

export interface InputBinding {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  ref?: Ref<Focusable>;
}

interface InputBoxProps extends InputOptions, InputBinding {
  label: string;
  variant?: TextVariant;
  /** Shown inside the box, below the text. */
  caption?: string;
}

// @gorhom/bottom-sheet 5.2 types its input's ref as the component class, not as the instance.
// Remove this guard when its types match react-native-gesture-handler 3.
function isFocusable(input: unknown): input is Focusable {
  return typeof input === 'object' && input !== null && 'focus' in input;
}

/** An outlined text input without a visible label. */
export function InputBox({
  label,
  variant = 'body',
  caption,
  error,
  ref,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<Focusable>(null);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const emphasisColor = error ? colors.danger : colors.accent;
  const isEmphasized = isFocused || Boolean(error);
  const borderColor = isEmphasized ? emphasisColor : colors.outline;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[
        styles.box,
        isEmphasized && styles.emphasizedBox,
        { borderColor, backgroundColor: colors.surface },
      ]}
    >
      <Input
        ref={(input: unknown) => {
          inputRef.current = isFocusable(input) ? input : null;
        }}
        aria-label={label}
        accessibilityHint={error}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          getFontStyle(variant),
          { color: colors.text },
          inputProps.multiline && styles.multilineInput,
        ]}
        {...inputProps}
      />
      {caption !== undefined && (
        <Text aria-hidden variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
    padding: spacing.md - 1,
  },
  emphasizedBox: { borderWidth: 2, padding: spacing.md - 2 },
  input: { padding: 0 },
  multilineInput: { minHeight: 84, maxHeight: 180, textAlignVertical: 'top' },
});

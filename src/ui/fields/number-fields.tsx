import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Columns } from '../columns';
import { Text } from '../text';
import { spacing } from '../tokens';
import { useIsStackedLayout } from '../use-is-stacked-layout';
import { FieldError } from './field-error';
import { FieldGroup } from './field-group';
import { InputBox, type InputBinding } from './input-box';

export interface NumberField extends InputBinding {
  label: string;
  unit: string;
  isInteger: boolean;
  autoFocus?: boolean;
}

function NumberInput({ label, unit, isInteger, ...inputProps }: NumberField): ReactNode {
  return (
    <InputBox
      label={`${label}, ${unit}`}
      caption={unit}
      variant="value"
      inputMode={isInteger ? 'numeric' : 'decimal'}
      // iOS number pads have no return key; this adds a toolbar with Done.
      returnKeyType="done"
      {...inputProps}
    />
  );
}

/** One to three labelled number inputs. Errors follow the row, or each input when stacked. */
export function NumberFields({ fields }: { fields: readonly NumberField[] }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <FieldGroup>
      <Columns>
        {fields.map((field) => (
          <View key={field.label} style={styles.field}>
            <Text aria-hidden variant="secondary" weight="semibold">
              {field.label}
            </Text>
            <NumberInput {...field} />
            {isStacked && <FieldError error={field.error} />}
          </View>
        ))}
      </Columns>
      {!isStacked && fields.map((field) => <FieldError key={field.label} error={field.error} />)}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});

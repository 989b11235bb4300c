import type { ReactNode } from 'react';

import { Text } from '../text';
import { FieldError } from './field-error';
import { FieldGroup } from './field-group';
import { FieldLabel } from './field-label';
import { InputBox, type InputBinding, type InputOptions } from './input-box';

interface TextFieldProps extends InputOptions, InputBinding {
  label: string;
  isOptional?: boolean;
  hint?: string;
}

export function TextField({ isOptional, hint, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <FieldGroup>
      <FieldLabel title={inputProps.label} isOptional={isOptional} />
      <InputBox returnKeyType={inputProps.multiline ? undefined : 'done'} {...inputProps} />
      <FieldError error={inputProps.error} />
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </FieldGroup>
  );
}

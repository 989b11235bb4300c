import type { PropsWithChildren, ReactNode } from 'react';

import type { Form } from '../../components/forms/use-form';
import type { CommonFormValues } from '../../domain/entries/entry-form';
import { Disclosure } from '../../ui/disclosure';
import type { InputBinding } from '../../ui/fields/input-box';
import { TextField } from '../../ui/fields/text-field';

interface OptionalFieldsProps extends PropsWithChildren {
  title: string;
  form: Form<CommonFormValues>;
  /** The inputs among `children`. A value or an error in one of them expands the section. */
  inputs?: readonly InputBinding[];
  isInitiallyExpanded?: boolean;
}

/** The collapsed last section of an entry form: `children`, then the note. */
export function OptionalFields({
  title,
  form,
  inputs = [],
  isInitiallyExpanded = false,
  children,
}: OptionalFieldsProps): ReactNode {
  const noteInput = form.bindText('note');
  const allInputs = [...inputs, noteInput];
  return (
    <Disclosure
      title={title}
      isInitiallyExpanded={isInitiallyExpanded || allInputs.some((input) => input.value)}
      hasError={allInputs.some((input) => input.error)}
    >
      {children}
      <TextField label="Note" multiline {...noteInput} />
    </Disclosure>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';

import { FormSheetLayout } from './form-sheet-layout';
import { useForm } from './use-form';
import { parseNameForm, type NamedItem } from '../../domain/lists/named-item';
import { TextField } from '../../ui/fields/text-field';
import type { IconAppearance } from '../../ui/icon-tile';
import { Sheet } from '../../ui/sheet/sheet';

interface NameFormProps extends PropsWithChildren {
  title: string;
  appearance?: IconAppearance;
  initialName?: string;
  maxLength: number;
  /** Items whose names are refused as duplicates. */
  otherItems?: readonly NamedItem[];
  onSave: (name: string) => void;
}

function NameForm({
  title,
  appearance,
  initialName = '',
  maxLength,
  otherItems = [],
  onSave,
  children,
}: NameFormProps): ReactNode {
  const form = useForm({
    initialValues: { name: initialName },
    parseValues: (values) => parseNameForm(values, maxLength, otherItems),
    onSave,
  });
  const isNew = initialName === '';
  return (
    <FormSheetLayout
      title={title}
      appearance={appearance}
      form={form}
      saveTitle={isNew ? 'Add' : 'Save'}
    >
      <TextField
        label="Name"
        autoFocus={isNew}
        onSubmitEditing={form.submitForm}
        {...form.bindText('name')}
      />
      {!form.hasUnsavedChanges && children}
    </FormSheetLayout>
  );
}

/** A sheet with one name field. `children` are further actions, hidden while the name is unsaved. */
export function NameSheet({
  onClosed,
  ...formProps
}: NameFormProps & { onClosed: () => void }): ReactNode {
  return (
    <Sheet onClosed={onClosed}>
      <NameForm {...formProps} />
    </Sheet>
  );
}

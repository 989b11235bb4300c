import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FormStatus } from './use-form';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/fields/field-error';
import { spacing } from '../../ui/tokens';

export interface FormFooterProps {
  form: FormStatus;
  saveTitle?: string;
  /** Adds a Delete button. Resolves to whether the item was deleted. */
  onDelete?: () => Promise<boolean>;
}

export function FormFooter({
  form,
  saveTitle = 'Save',
  onDelete,
  onDeleted,
}: FormFooterProps & { onDeleted: () => void }): ReactNode {
  async function deleteItem(): Promise<void> {
    if (await onDelete?.()) onDeleted();
  }

  return (
    <>
      <FieldError error={form.saveError} />
      <View style={styles.buttons}>
        {onDelete && (
          <Button
            title="Delete"
            icon={Trash2}
            variant="tinted"
            tone="danger"
            onPress={() => void deleteItem()}
            style={styles.deleteButton}
          />
        )}
        <Button title={saveTitle} onPress={form.submitForm} style={styles.saveButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  deleteButton: { flexGrow: 1 },
  saveButton: { flexGrow: 6 },
});

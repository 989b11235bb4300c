import { useEffect, type ReactNode } from 'react';

import { FormFooter, type FormFooterProps } from './form-footer';
import { useDiscardConfirmation } from './use-discard-confirmation';
import { useSheet } from '../../ui/sheet/sheet-context';
import { SheetLayout, type SheetLayoutProps } from '../../ui/sheet/sheet-layout';

type FormSheetLayoutProps = Omit<SheetLayoutProps, 'footer'> & FormFooterProps;

/** A form inside a Sheet. It closes after a successful save, and asks before discarding text. */
export function FormSheetLayout({
  form,
  saveTitle,
  onDelete,
  children,
  ...layoutProps
}: FormSheetLayoutProps): ReactNode {
  const { closeSheet, setCloseGuard } = useSheet();
  const confirmDiscard = useDiscardConfirmation();

  useEffect(() => {
    setCloseGuard(form.hasUnsavedText ? confirmDiscard : undefined);
  }, [form.hasUnsavedText, confirmDiscard, setCloseGuard]);

  useEffect(() => {
    if (form.isSaved) closeSheet();
  }, [form.isSaved, closeSheet]);

  return (
    <SheetLayout
      {...layoutProps}
      footer={
        <FormFooter form={form} saveTitle={saveTitle} onDelete={onDelete} onDeleted={closeSheet} />
      }
    >
      {children}
    </SheetLayout>
  );
}

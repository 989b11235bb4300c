import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';

import { FormFooter, type FormFooterProps } from './form-footer';
import { useDiscardConfirmation } from './use-discard-confirmation';
import type { StackHeaderProps } from '../../ui/screen/stack-header';
import { StackScreen } from '../../ui/screen/stack-screen';
import { useGoBack } from '../../ui/screen/use-go-back';

interface FormScreenProps extends PropsWithChildren<StackHeaderProps & FormFooterProps> {
  /** Navigates after a successful save. Defaults to going back. */
  onSaved?: () => void;
}

/** A full-screen form. Leaving it with unsaved changes asks first. */
export function FormScreen({
  form,
  saveTitle,
  onDelete,
  onSaved,
  children,
  ...headerProps
}: FormScreenProps): ReactNode {
  const confirmDiscard = useDiscardConfirmation();
  const goBack = useGoBack();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(form.hasUnsavedChanges && !isLeaving, ({ repeat }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return;
      setIsLeaving(true);
      repeat();
    });
  });

  const leaveAfterSave = useEffectEvent(() => {
    disablePrevention();
    (onSaved ?? goBack)();
  });
  useEffect(() => {
    if (form.isSaved) leaveAfterSave();
  }, [form.isSaved]);

  function leaveAfterDelete(): void {
    setIsLeaving(true);
    disablePrevention();
    goBack();
  }

  return (
    <StackScreen
      {...headerProps}
      footer={
        <FormFooter
          form={form}
          saveTitle={saveTitle}
          onDelete={onDelete}
          onDeleted={leaveAfterDelete}
        />
      }
    >
      {children}
    </StackScreen>
  );
}

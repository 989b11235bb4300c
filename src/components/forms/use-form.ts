import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';

import type { FormResult, ValidationErrors } from '../../domain/forms/form-result';
import type { NumberRule } from '../../domain/forms/number-field';
import { SAVE_FAILURE_MESSAGE } from '../../stores/feedback-store';
import { useStores } from '../../stores/store-context';
import { announceMessage } from '../../ui/announce-message';
import type { InputBinding } from '../../ui/fields/input-box';
import type { NumberField } from '../../ui/fields/number-fields';
import type { Focusable } from '../../ui/scroll-target';

type FieldName<Values> = keyof Values & string;

export interface FormOptions<Values, Output> {
  initialValues: Values;
  parseValues: (values: Values) => FormResult<Values, Output>;
  /** May throw. The form then keeps its values and shows `saveError`. */
  onSave: (output: Output) => void;
}

export interface FormStatus {
  isSaved: boolean;
  hasUnsavedChanges: boolean;
  /** True if unsaved changes include typed text, as opposed to tapped choices only. */
  hasUnsavedText: boolean;
  saveError: string | undefined;
  submitForm: () => void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  /** Empty until the first submission; afterwards it follows each change. */
  errors: ValidationErrors<Values>;
  setFields: (changes: Partial<Values>) => void;
  /** Props for a FieldError below a choice. The form scrolls to it if it is the first error. */
  bindError: (name: FieldName<Values>) => {
    error: string | undefined;
    ref: (target: Focusable | null) => void;
  };
  bindText: (name: FieldName<Values>) => InputBinding;
  bindNumber: (
    name: FieldName<Values>,
    rule: Pick<NumberRule, 'label' | 'unit' | 'isInteger'>,
  ) => NumberField;
  /** Saves `changes` together with the current values, for controls that save in one tap. */
  submitWith: (changes: Partial<Values>) => void;
}

/** Binds a domain parser to Formik. A form saves at most once, so a double tap cannot duplicate. */
export function useForm<Values extends object, Output>({
  initialValues,
  parseValues,
  onSave,
}: FormOptions<Values, Output>): Form<Values> {
  const { crashReporter } = useStores().services;
  const [focusTargets] = useState(() => new Map<string, Focusable | null>());
  const [firstError, setFirstError] = useState<{ name: string; message: string }>();
  const [saveStatus, setSaveStatus] = useState<'unsaved' | 'failed' | 'saved'>('unsaved');
  const [typedFieldNames, setTypedFieldNames] = useState<FieldName<Values>[]>([]);
  const isSavedRef = useRef(false);

  function saveOutput(output: Output): void {
    try {
      onSave(output);
      isSavedRef.current = true;
      setSaveStatus('saved');
    } catch (error) {
      crashReporter.recordError(error);
      announceMessage(SAVE_FAILURE_MESSAGE);
      setSaveStatus('failed');
    }
  }

  function handleSubmit(values: Values): void {
    if (isSavedRef.current) return;
    const result = parseValues(values);
    if (result.isValid) return saveOutput(result.output);
    const [name = '', message = ''] =
      Object.entries<string | undefined>(result.errors).find(([, error]) => error) ?? [];
    setFirstError({ name, message });
  }

  const formik = useFormik({ initialValues, onSubmit: handleSubmit, validateOnChange: false });

  // Runs after the errors have rendered, because a collapsed field has no focus target before.
  useEffect(() => {
    if (!firstError) return;
    focusTargets.get(firstError.name)?.focus();
    announceMessage(firstError.message);
  }, [firstError, focusTargets]);

  const { values } = formik;
  const result = formik.submitCount > 0 && saveStatus !== 'saved' ? parseValues(values) : undefined;
  const errors: ValidationErrors<Values> = result?.isValid === false ? result.errors : {};

  const form: Form<Values> = {
    values,
    errors,
    isSaved: saveStatus === 'saved',
    saveError: saveStatus === 'failed' ? SAVE_FAILURE_MESSAGE : undefined,
    hasUnsavedChanges: formik.dirty && saveStatus !== 'saved',
    hasUnsavedText:
      saveStatus !== 'saved' &&
      typedFieldNames.some((name) => values[name] !== formik.initialValues[name]),
    setFields: (changes) =>
      void formik.setValues((currentValues) => ({ ...currentValues, ...changes })),
    bindError: (name) => ({
      error: errors[name],
      ref: (target) => void focusTargets.set(name, target),
    }),
    bindText: (name) => ({
      ...form.bindError(name),
      value: String(values[name]),
      onChangeText: (text) => {
        if (!typedFieldNames.includes(name)) setTypedFieldNames([...typedFieldNames, name]);
        void formik.setFieldValue(name, text);
      },
    }),
    bindNumber: (name, { label, unit, isInteger }) => ({
      ...form.bindText(name),
      label,
      unit,
      isInteger,
    }),
    submitForm: () => void formik.submitForm(),
    submitWith: (changes) => handleSubmit({ ...values, ...changes }),
  };
  return form;
}

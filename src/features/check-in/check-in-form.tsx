import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { CheckInDateHeader } from './check-in-date-header';
import type { DateSelectionProps } from './check-in-date-options';
import { PacingSection } from './pacing-section';
import { RatingShortcuts } from './rating-shortcuts';
import { SymptomRatingsCard, type SymptomRatingsProps } from './symptom-ratings-card';
import { FormScreen } from '../../components/forms/form-screen';
import { useDiscardConfirmation } from '../../components/forms/use-discard-confirmation';
import { useForm } from '../../components/forms/use-form';
import type { CheckInEntry } from '../../domain/check-in/check-in-entry';
import { createCheckInFormValues, parseCheckInForm } from '../../domain/check-in/check-in-form';
import { ENTRY_KIND_LABELS } from '../../domain/entries/entry';
import type { LocalDate } from '../../domain/time/local-date';
import { useStores } from '../../stores/store-context';
import { FieldError } from '../../ui/fields/field-error';
import { Footnote } from '../../ui/footnote';

interface CheckInFormProps extends DateSelectionProps {
  /** The check-in to edit. Absent if `date` has none. */
  entry: CheckInEntry | undefined;
}

export const CheckInForm = observer(function CheckInForm({
  date,
  entry,
  onSelectDate,
}: CheckInFormProps): ReactNode {
  const { device, symptoms, checkIns, entryActions } = useStores();
  const confirmDiscard = useDiscardConfirmation();
  const initialValues = createCheckInFormValues(entry);
  const form = useForm({
    initialValues,
    parseValues: parseCheckInForm,
    onSave: (values) => checkIns.saveCheckIn(date, values),
  });
  const storedSymptomIds = initialValues.symptomRatings.map(({ symptomId }) => symptomId);
  const ratingsProps: SymptomRatingsProps = {
    symptoms: symptoms.listSelectableItems(storedSymptomIds),
    ratings: form.values.symptomRatings,
    onChange: (symptomRatings) => form.setFields({ symptomRatings }),
  };

  async function changeDate(selectedDate: LocalDate): Promise<void> {
    const isFormReplaced = Boolean(entry ?? checkIns.findCheckIn(selectedDate));
    if (isFormReplaced && form.hasUnsavedChanges && !(await confirmDiscard())) return;
    onSelectDate(selectedDate);
  }

  return (
    <FormScreen
      title={ENTRY_KIND_LABELS.dailyCheckIn}
      dismissType="close"
      form={form}
      onDelete={entry && (() => entryActions.confirmAndDeleteEntry(entry))}
    >
      <CheckInDateHeader
        date={date}
        onSelectDate={(selectedDate) => void changeDate(selectedDate)}
      />
      {ratingsProps.symptoms.length > 0 && <RatingShortcuts date={date} {...ratingsProps} />}
      <FieldError {...form.bindError('symptomRatings')} />
      <SymptomRatingsCard {...ratingsProps} />
      <PacingSection form={form} isToday={date === device.today} />
      {entry?.sourceName !== undefined && <Footnote text={`Imported from ${entry.sourceName}.`} />}
    </FormScreen>
  );
});

import type { ReactNode } from 'react';

import { QUESTIONS_APPEARANCE } from './topic-appearances';
import { FormSheetLayout } from '../../components/forms/form-sheet-layout';
import { useForm } from '../../components/forms/use-form';
import { SECTION_TITLES } from '../../domain/report/report';
import { parseVisitDetails } from '../../domain/report/report-options';
import type { ReportStore } from '../../stores/report-store';
import { TextField } from '../../ui/fields/text-field';
import { Sheet } from '../../ui/sheet/sheet';

function VisitDetailsForm({ store }: { store: ReportStore }): ReactNode {
  const { patientName, visitQuestions } = store.options;
  const form = useForm({
    initialValues: { patientName, visitQuestions },
    parseValues: parseVisitDetails,
    onSave: (details) => store.updateOptions(details),
  });
  return (
    <FormSheetLayout title="Name and questions" appearance={QUESTIONS_APPEARANCE} form={form}>
      <TextField
        label="Your name"
        isOptional
        autoCapitalize="words"
        autoCorrect={false}
        {...form.bindText('patientName')}
      />
      <TextField
        label={SECTION_TITLES.questions}
        isOptional
        multiline
        placeholder="One question per line"
        hint="Shown on page one, and kept for next time."
        {...form.bindText('visitQuestions')}
      />
    </FormSheetLayout>
  );
}

export function VisitDetailsSheet({
  store,
  onClosed,
}: {
  store: ReportStore;
  onClosed: () => void;
}): ReactNode {
  return (
    <Sheet onClosed={onClosed}>
      <VisitDetailsForm store={store} />
    </Sheet>
  );
}

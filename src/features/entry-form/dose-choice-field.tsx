import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { Form } from '../../components/forms/use-form';
import type { MedicationFormValues } from '../../domain/medications/medication-form';
import { getDoseOptionKey } from '../../domain/reminders/dose-choice';
import { formatDoseTime } from '../../domain/reminders/format-reminder';
import type { DoseSelection } from '../../stores/reminders/dose-store';
import { useStores } from '../../stores/store-context';
import { Banner } from '../../ui/banner';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';
import { Footnote } from '../../ui/footnote';
import { useSheet } from '../../ui/sheet/sheet-context';

interface DoseChoiceFieldProps {
  selection: DoseSelection;
  form: Form<MedicationFormValues>;
}

/** Selects the scheduled dose that a medication entry logs, and warns if it is logged already. */
export const DoseChoiceField = observer(function DoseChoiceField({
  selection: { options, selectedOption, loggedDose },
  form,
}: DoseChoiceFieldProps): ReactNode {
  const { device, doses, entrySheet } = useStores();
  const { today, locale } = device;
  const { requestClose } = useSheet();
  const selectedKey = selectedOption && getDoseOptionKey(selectedOption);

  function editLoggedEntry(): void {
    requestClose();
    entrySheet.openSheet({ kind: 'medication', entry: loggedDose?.entry });
  }

  if (options.length === 0) return null;
  if (options.length === 1 && selectedOption && selectedOption !== 'extra') {
    return (
      <Footnote text={`This is your dose for ${formatDoseTime(selectedOption, today, locale)}.`} />
    );
  }
  return (
    <>
      {loggedDose?.entry && (
        <Banner
          icon={CircleCheck}
          title={`Your dose for ${formatDoseTime(loggedDose, today, locale)} is already logged`}
          message={doses.formatOutcome(loggedDose.entry)}
          action={{ title: 'Edit that entry', onPress: editLoggedEntry }}
        />
      )}
      <FieldGroup>
        <FieldLabel title={loggedDose ? 'Logging another one?' : 'Which dose?'} />
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={getDoseOptionKey(option)}
              title={option === 'extra' ? 'Extra dose' : formatDoseTime(option, today, locale)}
              tone="medication"
              isSelected={getDoseOptionKey(option) === selectedKey}
              onPress={() => form.setFields({ doseOptionKey: getDoseOptionKey(option) })}
            />
          ))}
        </ChipRow>
        <FieldError {...form.bindError('doseOptionKey')} />
      </FieldGroup>
    </>
  );
});

import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { Form } from './use-form';
import { changeUnits, type AmountsFormValues } from '../../domain/intake/amounts-form';
import {
  fluidUnitSchema,
  formatSaltConversion,
  saltUnitSchema,
  UNITS,
  type AmountUnit,
} from '../../domain/intake/units';
import { useStores } from '../../stores/store-context';
import { Columns } from '../../ui/columns';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';
import { InputBox, type InputBinding } from '../../ui/fields/input-box';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';

interface AmountFieldProps<Unit> {
  input: InputBinding;
  unit: Unit;
  units: readonly Unit[];
  caption?: string;
  suggestions?: ReactNode;
  onUnitChange: (unit: Unit) => void;
}

function AmountField<Unit extends AmountUnit>({
  input,
  unit,
  units,
  caption,
  suggestions,
  onUnitChange,
}: AmountFieldProps<Unit>): ReactNode {
  const { quantityLabel, label } = UNITS[unit];
  return (
    <FieldGroup>
      <FieldLabel
        title={quantityLabel}
        accessory={
          caption !== undefined && (
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          )
        }
      />
      <Columns weights={[2, 3]}>
        <InputBox
          label={`${quantityLabel}, ${label}`}
          variant="section"
          placeholder="–"
          inputMode="decimal"
          returnKeyType="done"
          {...input}
        />
        <SegmentedControl
          label={`${quantityLabel} unit`}
          options={units}
          getTitle={(option) => UNITS[option].label}
          value={unit}
          onSelect={onUnitChange}
        />
      </Columns>
      <FieldError error={input.error} />
      {suggestions}
    </FieldGroup>
  );
}

interface AmountFieldsProps {
  form: Form<AmountsFormValues>;
  fluidSuggestions?: ReactNode;
  saltSuggestions?: ReactNode;
}

export const AmountFields = observer(function AmountFields({
  form,
  fluidSuggestions,
  saltSuggestions,
}: AmountFieldsProps): ReactNode {
  const { locale } = useStores().device;
  const { values } = form;
  return (
    <>
      <AmountField
        input={form.bindText('fluid')}
        unit={values.fluidUnit}
        units={fluidUnitSchema.options}
        suggestions={fluidSuggestions}
        onUnitChange={(fluidUnit) => form.setFields(changeUnits(values, { fluidUnit }, locale))}
      />
      <AmountField
        input={form.bindText('salt')}
        unit={values.saltUnit}
        units={saltUnitSchema.options}
        caption={formatSaltConversion(values.salt, values.saltUnit, locale)}
        suggestions={saltSuggestions}
        onUnitChange={(saltUnit) => form.setFields(changeUnits(values, { saltUnit }, locale))}
      />
    </>
  );
});

import type { ReactNode } from 'react';

import { SyncopeNotice } from '../../components/syncope-notice';
import { stopReasonSchema, type StopReason } from '../../domain/standing-test/standing-test-entry';
import { STOP_REASON_LABELS } from '../../domain/standing-test/standing-test-labels';
import { ChoiceChips } from '../../ui/choice-chips';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';

interface StopReasonFieldProps {
  title: string;
  stopReason: StopReason | undefined;
  onChange: (stopReason: StopReason | undefined) => void;
}

export function StopReasonField({ title, stopReason, onChange }: StopReasonFieldProps): ReactNode {
  return (
    <FieldGroup>
      <FieldLabel title={title} isOptional />
      <ChoiceChips
        options={stopReasonSchema.options}
        getTitle={(option) => STOP_REASON_LABELS[option]}
        value={stopReason}
        onSelect={onChange}
        onClear={() => onChange(undefined)}
      />
      {stopReason === 'syncope' && <SyncopeNotice />}
    </FieldGroup>
  );
}

import type { ReactNode } from 'react';

import { stanceSchema, type TestContext } from '../../domain/standing-test/standing-test-entry';
import { COMPRESSION_LABEL, STANCE_LABELS } from '../../domain/standing-test/standing-test-labels';
import { Chip } from '../../ui/chip';
import { ChoiceChips } from '../../ui/choice-chips';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';

interface ContextFieldsProps {
  context: TestContext;
  onChange: (context: TestContext) => void;
}

export function ContextFields({ context, onChange }: ContextFieldsProps): ReactNode {
  return (
    <FieldGroup>
      <FieldLabel title="Your setup" isOptional />
      <ChoiceChips
        options={stanceSchema.options}
        getTitle={(stance) => STANCE_LABELS[stance]}
        value={context.stance}
        onSelect={(stance) => onChange({ ...context, stance })}
        onClear={() => onChange({ ...context, stance: undefined })}
      />
      <Chip
        role="checkbox"
        title={COMPRESSION_LABEL}
        isSelected={Boolean(context.hasCompression)}
        onPress={() => onChange({ ...context, hasCompression: !context.hasCompression })}
      />
    </FieldGroup>
  );
}

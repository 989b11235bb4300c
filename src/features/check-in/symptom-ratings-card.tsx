import { memo, type ReactNode } from 'react';

import { ScaleRow } from './scale-row';
import { useStableCallback } from './use-stable-callback';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { AddItemButton } from '../../components/forms/add-item-button';
import { SymptomEditorSheet } from '../../components/symptom-editor-sheet';
import type { SymptomRating } from '../../domain/check-in/check-in-entry';
import { SEVERITY_SCALE } from '../../domain/check-in/check-in-scales';
import { findSeverity, setSeverity } from '../../domain/check-in/symptom-ratings';
import type { Symptom } from '../../domain/symptoms/symptom';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Footnote } from '../../ui/footnote';

interface SymptomRowProps {
  symptom: Symptom;
  severity: number | undefined;
  onChange: (symptomId: string, severity: number | undefined) => void;
}

// Memoized, so that a tap renders one row however many symptoms there are.
const SymptomRow = memo(function SymptomRow({
  symptom,
  severity,
  onChange,
}: SymptomRowProps): ReactNode {
  return (
    <ScaleRow
      title={symptom.isArchived ? `${symptom.name} (archived)` : symptom.name}
      scale={SEVERITY_SCALE}
      tone="symptom"
      value={severity}
      onChange={(selectedSeverity) => onChange(symptom.id, selectedSeverity)}
    />
  );
});

export interface SymptomRatingsProps {
  symptoms: readonly Symptom[];
  ratings: readonly SymptomRating[];
  onChange: (ratings: SymptomRating[]) => void;
}

export function SymptomRatingsCard({
  symptoms,
  ratings,
  onChange,
}: SymptomRatingsProps): ReactNode {
  const changeSeverity = useStableCallback((symptomId: string, severity: number | undefined) =>
    onChange(setSeverity(ratings, symptomId, severity)),
  );
  return (
    <Card>
      {symptoms.map((symptom) => (
        <SymptomRow
          key={symptom.id}
          symptom={symptom}
          severity={findSeverity(ratings, symptom.id)}
          onChange={changeSeverity}
        />
      ))}
      {symptoms.length > 0 ? (
        <Footnote text="0 is none and 10 is the strongest. Skip any row, or tap a number again to clear it." />
      ) : (
        <EmptyState
          {...KIND_APPEARANCES.symptom}
          title="No symptoms to rate"
          message="Add the ones that you want to follow, or fill in only pacing and sleep."
        />
      )}
      <AddItemButton
        label="Add a symptom"
        isLabelVisible
        tone="symptom"
        renderSheet={(onClosed) => <SymptomEditorSheet onClosed={onClosed} />}
      />
    </Card>
  );
}

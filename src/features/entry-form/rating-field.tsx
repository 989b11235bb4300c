import type { PropsWithChildren, ReactNode } from 'react';

import type { Tone } from '../../ui/colors';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';
import { NumberGrid } from '../../ui/number-grid';
import { ValueText } from '../../ui/value-text';

export interface RatingScale {
  min: number;
  max: number;
  getLabel: (rating: number) => string | undefined;
}

interface RatingFieldProps extends PropsWithChildren {
  title: string;
  scale: RatingScale;
  tone: Tone;
  value: number | undefined;
  onSelect: (rating: number) => void;
}

/** Creates a scale from 1 to `labels.length`. */
export function createRatingScale(labels: readonly string[]): RatingScale {
  return { min: 1, max: labels.length, getLabel: (rating) => labels[rating - 1] };
}

export function RatingField({
  title,
  scale,
  tone,
  value,
  onSelect,
  children,
}: RatingFieldProps): ReactNode {
  const { min, max, getLabel } = scale;
  const options = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  const caption =
    value === undefined
      ? `${min} ${getLabel(min)} · ${max} ${getLabel(max)}`
      : `/${max} · ${getLabel(value)}`;
  return (
    <FieldGroup>
      <FieldLabel
        title={title}
        accessory={
          <ValueText variant="sheetTitle" color={tone} value={String(value ?? '')} unit={caption} />
        }
      />
      <NumberGrid
        label={title}
        options={options}
        value={value}
        tone={tone}
        getOptionLabel={(rating) => `${rating} of ${max}, ${getLabel(rating)}`}
        onSelect={onSelect}
      />
      {children}
    </FieldGroup>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface CheckboxControlProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxControl({ label, isChecked, onChange }: CheckboxControlProps): ReactNode {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectControlProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  getTitle?: (option: Option) => string;
  onChange: (option: Option) => void;
}

export function SelectControl<Option>({
  label,
  options,
  value,
  getTitle = String,
  onChange,
}: SelectControlProps<Option>): ReactNode {
  return (
    <label>
      {label}
      <select
        value={getTitle(value)}
        onChange={(event) => onChange(options[event.target.selectedIndex] ?? value)}
      >
        {options.map((option) => (
          <option key={getTitle(option)}>{getTitle(option)}</option>
        ))}
      </select>
    </label>
  );
}

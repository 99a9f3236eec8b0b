import type { ReactNode } from 'react';

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface PanelControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function PanelSelect<Value extends string>({
  label,
  value,
  options,
  onChange,
}: PanelControlProps<Value> & { options: readonly Value[] }): ReactNode {
  return (
    <label>
      {label}
      <select aria-label={label} value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {[...new Set([...options, value])].map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function PanelCheckbox({ label, value, onChange }: PanelControlProps<boolean>): ReactNode {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

import type {ReactElement} from 'react';

interface CheckboxProps {
  label: string;
  testId: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({label, testId, isChecked, onChange}: CheckboxProps): ReactElement {
  return (
    <label className="rig-checkbox">
      <input
        type="checkbox"
        data-testid={testId}
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}

import type {ReactElement} from 'react';

interface ChoiceGroupProps<Value extends string> {
  label: string;
  /** Each button's test id is `${testId}-${value}`. */
  testId: string;
  /** Labels by value. */
  options: Record<Value, string>;
  value: NoInfer<Value> | null;
  onSelect(value: NoInfer<Value>): void;
}

export function ChoiceGroup<Value extends string>(props: ChoiceGroupProps<Value>): ReactElement {
  const {label, testId, options, value, onSelect} = props;
  return (
    <div className="rig-choices" role="group" aria-label={label}>
      {(Object.keys(options) as Value[]).map(option => (
        <button
          key={option}
          data-testid={`${testId}-${option}`}
          aria-pressed={option === value}
          onClick={() => onSelect(option)}>
          {options[option]}
        </button>
      ))}
    </div>
  );
}

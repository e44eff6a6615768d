import type {ReactElement} from 'react';

interface ButtonProps {
  label: string;
  testId: string;
  isPrimary?: boolean;
  onClick(): void;
}

export function Button({label, testId, isPrimary = false, onClick}: ButtonProps): ReactElement {
  return (
    <button className="rig-button" data-primary={isPrimary} data-testid={testId} onClick={onClick}>
      {label}
    </button>
  );
}

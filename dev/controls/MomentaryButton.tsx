import {useState, type ComponentProps, type KeyboardEvent, type ReactElement} from 'react';

interface MomentaryButtonProps extends ComponentProps<'button'> {
  onPressedChange(isPressed: boolean): void;
}

/** Reports both edges of a press by the pointer, Space or Enter. */
export function MomentaryButton({onPressedChange, ...props}: MomentaryButtonProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);

  function updatePressed(isNowPressed: boolean): void {
    if (isNowPressed !== isPressed) {
      setIsPressed(isNowPressed);
      onPressedChange(isNowPressed);
    }
  }

  function handleKey({key, type}: KeyboardEvent): void {
    if (key === ' ' || key === 'Enter') {
      updatePressed(type === 'keydown');
    }
  }

  return (
    <button
      {...props}
      aria-pressed={isPressed}
      onPointerDown={() => updatePressed(true)}
      onPointerUp={() => updatePressed(false)}
      onPointerLeave={() => updatePressed(false)}
      onKeyDown={handleKey}
      onKeyUp={handleKey}
      onBlur={() => updatePressed(false)}
    />
  );
}

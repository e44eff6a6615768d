import type {PropsWithChildren, ReactElement} from 'react';

interface NoteProps extends PropsWithChildren {
  /** Replaces `children` while it is set. */
  error?: string | null;
  testId?: string;
}

export function Note({error, testId, children}: NoteProps): ReactElement {
  return (
    <p className="rig-note" role={error ? 'alert' : undefined} data-testid={testId}>
      {error ?? children}
    </p>
  );
}

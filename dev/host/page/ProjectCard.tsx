import {useRef, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {Button} from '../../controls/Button';
import {Card} from '../../controls/Card';
import {Note} from '../../controls/Note';
import type {Host} from '../host';
import {LOOP_SECONDS} from '../lanes';
import {reopenProject, saveProject} from '../project';

export function ProjectCard({host}: {host: Host}): ReactElement {
  const isPlaying = useStore(host.state, state => state.isPlaying);
  const [status, setStatus] = useState(`Play loops ${LOOP_SECONDS} s of automation.`);
  const [error, setError] = useState<string | null>(null);
  const isBusyRef = useRef(false);

  function togglePlaying(): void {
    host.output.start();
    host.setPlaying(!isPlaying);
  }

  async function runOperation(
    operation: (host: Host) => Promise<void>,
    successText: string,
  ): Promise<void> {
    // Two overlapping reopens would both add their tracks.
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    try {
      await operation(host);
      setStatus(successText);
      setError(null);
    } catch (cause) {
      setError(String(cause));
    } finally {
      isBusyRef.current = false;
    }
  }

  return (
    <Card title="Project">
      <div className="rig-row">
        <Button
          label={isPlaying ? 'Stop' : 'Play'}
          testId="host-play"
          isPrimary
          onClick={togglePlaying}
        />
        <Button
          label="Save"
          testId="host-save"
          onClick={() => runOperation(saveProject, 'Saved in this browser.')}
        />
        <Button
          label="Reopen saved"
          testId="host-reopen"
          onClick={() => runOperation(reopenProject, 'Reopened with new instances.')}
        />
      </div>
      <Note error={error} testId="host-project-note">
        {status}
      </Note>
    </Card>
  );
}

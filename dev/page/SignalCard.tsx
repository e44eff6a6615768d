import {useEffect, useRef, type ChangeEvent, type ReactElement} from 'react';
import {useStore} from 'zustand';
import type {SignalKind, SignalPlayer, Tone} from '../audio/signalPlayer';
import {Card} from '../controls/Card';
import {ChoiceGroup} from '../controls/ChoiceGroup';
import {Note} from '../controls/Note';

const TEST_TONE: Tone = {frequencyHz: 196, amplitude: 0.25};

function useFileDrop(onDrop: (file: File) => void): void {
  useEffect(() => {
    function handleDrag(event: DragEvent): void {
      event.preventDefault();
      const file = event.dataTransfer?.files[0];
      if (event.type === 'drop' && file) {
        onDrop(file);
      }
    }

    const controller = new AbortController();
    window.addEventListener('dragover', handleDrag, {signal: controller.signal});
    window.addEventListener('drop', handleDrag, {signal: controller.signal});
    return () => controller.abort();
  }, [onDrop]);
}

export function SignalCard({signal}: {signal: SignalPlayer}): ReactElement {
  const {kind, description, error} = useStore(signal.state);
  const fileInputRef = useRef<HTMLInputElement>(null);
  useFileDrop(signal.playFile);

  const actionsByKind: Record<SignalKind, () => void> = {
    riff: signal.playRiff,
    tone: () => signal.playTone(TEST_TONE),
    file: () => fileInputRef.current!.click(),
    microphone: signal.playMicrophone,
  };

  function handleFileChange({target}: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) {
      signal.playFile(file);
    }
    // Otherwise choosing the same file again fires no event.
    target.value = '';
  }

  return (
    <Card title="Signal">
      <ChoiceGroup
        label="Signal"
        testId="rig-signal"
        options={{riff: 'Riff', tone: 'Tone', file: 'File…', microphone: 'Mic'}}
        value={kind}
        onSelect={selectedKind => actionsByKind[selectedKind]()}
      />
      <input
        ref={fileInputRef}
        hidden
        type="file"
        accept="audio/*"
        data-testid="rig-file"
        onChange={handleFileChange}
      />
      <Note error={error} testId="rig-signal-note">
        {description}. {kind === 'microphone' ? 'Wear headphones.' : 'Drop a file to play it.'}
      </Note>
    </Card>
  );
}

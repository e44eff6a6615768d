import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Card} from '../controls/Card';
import {ChoiceGroup} from '../controls/ChoiceGroup';
import {Note} from '../controls/Note';
import {Pad} from '../controls/Pad';
import {INITIAL_GESTURE, type RigCamera} from '../hand/camera';

export function HandCard({camera}: {camera: RigCamera}): ReactElement {
  const activeSource = useStore(camera.input, input => input.source);
  const gesture = useStore(camera.input, input => (input.source === 'pad' ? input.gesture : null));
  const {error} = useStore(camera.webcam);
  const sourceChoice = (
    <ChoiceGroup
      label="Hand source"
      testId="rig-hand-source"
      options={{pad: 'Pad', webcam: 'Webcam'}}
      value={activeSource === 'script' ? null : activeSource}
      onSelect={source =>
        camera.setInput(source === 'pad' ? {source, gesture: INITIAL_GESTURE} : {source})
      }
    />
  );
  return (
    <Card title="Hand" accessory={sourceChoice}>
      <Pad
        label="Hand pad"
        testId="rig-hand-pad"
        edgeLabels={{top: 'high', right: 'open', bottom: 'low', left: 'fist'}}
        position={gesture && {x: gesture.openness, y: gesture.height}}
        onMove={({x, y}) => camera.setInput({source: 'pad', gesture: {openness: x, height: y}})}
      />
      <Note error={error} testId="rig-hand-note">
        Choose Camera, then {activeSource === 'webcam' ? 'raise a hand' : 'drag'}.
      </Note>
    </Card>
  );
}

import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Card} from '../controls/Card';
import {ChoiceGroup} from '../controls/ChoiceGroup';
import {Note} from '../controls/Note';
import {Pad} from '../controls/Pad';
import {INITIAL_GESTURE, type RigCamera} from '../hand/camera';

export function HandCard({camera}: {camera: RigCamera}): ReactElement {
  const input = useStore(camera.input);
  const {error} = useStore(camera.webcam);
  const sourceChoice = (
    <ChoiceGroup
      label="Hand source"
      testId="rig-hand-source"
      options={{pad: 'Pad', webcam: 'Webcam'}}
      value={input.source === 'script' ? null : input.source}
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
        position={
          input.source === 'pad' ? {x: input.gesture.openness, y: input.gesture.height} : null
        }
        onMove={({x, y}) => camera.setInput({source: 'pad', gesture: {openness: x, height: y}})}
      />
      <Note error={error} testId="rig-hand-note">
        Choose Camera, then {input.source === 'webcam' ? 'raise a hand' : 'drag'}.
      </Note>
    </Card>
  );
}

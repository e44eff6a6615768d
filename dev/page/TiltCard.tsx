import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {TILT_RANGE_DEG} from '@/config/limits';
import type {TiltAngles} from '@/types/gesture';
import {Card} from '../controls/Card';
import {ChoiceGroup} from '../controls/ChoiceGroup';
import {Note} from '../controls/Note';
import {Pad, type PadPosition} from '../controls/Pad';
import {FLAT_TILT, type RigMotion} from '../motion/motion';

const PAD_SPAN_DEG = 2 * TILT_RANGE_DEG;

function convertPositionToTilt({x, y}: PadPosition): TiltAngles {
  return {rollDeg: (x - 0.5) * PAD_SPAN_DEG, pitchDeg: (y - 0.5) * PAD_SPAN_DEG};
}

function convertTiltToPosition({rollDeg, pitchDeg}: TiltAngles): PadPosition {
  return {x: 0.5 + rollDeg / PAD_SPAN_DEG, y: 0.5 + pitchDeg / PAD_SPAN_DEG};
}

export function TiltCard({motion}: {motion: RigMotion}): ReactElement {
  const activeSource = useStore(motion.input, input => input.source);
  const tilt = useStore(motion.input, input => (input.source === 'pad' ? input.tilt : null));
  const isSensorSilent = useStore(
    motion.input,
    input => input.source === 'sensor' && !input.gravity,
  );
  const sourceChoice = (
    <ChoiceGroup
      label="Tilt source"
      testId="rig-tilt-source"
      options={{pad: 'Pad', sensor: 'Sensor'}}
      value={activeSource === 'script' ? null : activeSource}
      onSelect={source =>
        motion.setInput(source === 'pad' ? {source, tilt: FLAT_TILT} : {source, gravity: null})
      }
    />
  );
  return (
    <Card title="Tilt" accessory={sourceChoice}>
      <Pad
        label="Tilt pad"
        testId="rig-tilt-pad"
        edgeLabels={{top: 'forward', right: 'right', bottom: 'back', left: 'left'}}
        position={tilt && convertTiltToPosition(tilt)}
        onMove={position => motion.setInput({source: 'pad', tilt: convertPositionToTilt(position)})}
      />
      <Note testId="rig-tilt-note">
        {isSensorSilent
          ? 'This browser has reported no orientation.'
          : `Choose Motion, then ${activeSource === 'sensor' ? 'tilt' : 'drag'}.`}
      </Note>
    </Card>
  );
}

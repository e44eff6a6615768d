import type {Vector3} from '@/types/gesture';
import type {MidiTransport} from '@/types/midi';
import type {EngineSnapshot} from './audio/effectNode';
import type {Recorder} from './audio/recorder';
import type {Tone} from './audio/signalPlayer';
import type {Faults} from './faults';
import type {FrameName} from './frame/frames';
import type {HandPose} from './hand/handModel';
import {SIMULATED_SOURCES} from './midi/midiPorts';
import type {Rig} from './rig';

/** `window.rig`. The names and behaviour of `hand`, `gravity`, `midi` and `engine` are fixed. */
export interface ScriptInterface extends Recorder {
  /** The camera repeats `pose` until the next call. null is a picture without a hand. */
  hand(pose: HandPose | null): void;
  /** The motion sensor repeats `gravity` until the next call. */
  gravity(gravity: Vector3): void;
  /** Sends one message from the USB controller. */
  midi(bytes: ArrayLike<number>): void;
  engine(): EngineSnapshot;

  sendMidi(transport: MidiTransport, bytes: ArrayLike<number>): void;
  playTone(tone: Tone): void;
  setFaults(faults: Partial<Faults>): void;
  setFrame(name: FrameName): void;
}

declare global {
  interface Window {
    rig: ScriptInterface;
  }
}

export function createScriptInterface(rig: Rig): ScriptInterface {
  function sendMidi(transport: MidiTransport, bytes: ArrayLike<number>): void {
    rig.midiPorts.sendPacket({sourceId: SIMULATED_SOURCES[transport].id, bytes});
  }

  return {
    hand: pose => rig.camera.setInput({source: 'script', pose}),
    gravity: gravity => rig.motion.setInput({source: 'script', gravity}),
    midi: bytes => sendMidi('usb', bytes),
    engine: rig.audio.effect.getSnapshot,
    sendMidi,
    playTone: rig.audio.signal.playTone,
    setFaults: faults => rig.faults.setState(faults),
    setFrame: name => rig.frame.setState({name}),
    ...rig.audio.recorder,
  };
}

import type {StoreApi} from 'zustand/vanilla';
import type {InterfaceOrientation} from '@/types/gesture';
import {createRigAudio, type RigAudio} from './audio/rigAudio';
import {createFaultStore, type FaultStore} from './faults';
import {getFrameOrientation, type FrameName} from './frame/frames';
import {createRigCamera, type RigCamera} from './hand/camera';
import {createMidiPorts, type MidiPorts} from './midi/midiPorts';
import {createRigMotion, type RigMotion} from './motion/motion';
import {createSessionStore} from './sessionStore';
import {createRigSystem, type RigSystem} from './system/system';

/** The simulated phone, and everything that is connected to it. */
export interface Rig {
  frame: StoreApi<{name: FrameName}>;
  faults: FaultStore;
  midiPorts: MidiPorts;
  audio: RigAudio;
  camera: RigCamera;
  motion: RigMotion;
  system: RigSystem;
}

export async function createRig(): Promise<Rig> {
  const frame = createSessionStore<{name: FrameName}>('frame', {name: 'smallPhone'});
  const getOrientation = (): InterfaceOrientation => getFrameOrientation(frame.getState().name);
  const faults = createFaultStore();
  const midiPorts = createMidiPorts(faults);
  return {
    frame,
    faults,
    midiPorts,
    audio: await createRigAudio(faults, midiPorts),
    camera: createRigCamera(faults, getOrientation),
    motion: createRigMotion(faults, getOrientation),
    system: createRigSystem(faults, getOrientation),
  };
}

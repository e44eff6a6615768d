import type {StoreApi} from 'zustand/vanilla';
import type {Unsubscribe} from '@/types/events';
import {createSessionStore} from './sessionStore';

const NO_FAULTS = {
  microphoneDenied: false,
  interfaceUnplugged: false,
  builtInSpeaker: false,
  phoneCall: false,
  engineStartDelayed: false,
  engineStartRefused: false,
  cameraDenied: false,
  cameraBusy: false,
  cameraCovered: false,
  cameraFramesStopped: false,
  noMotionSensor: false,
  controllerUnplugged: false,
  bluetoothOutOfRange: false,
  noInstruments: false,
  synthUninstalled: false,
  writesFail: false,
  offline: false,
};

export type Faults = typeof NO_FAULTS;
export type FaultName = keyof Faults;
export type FaultStore = StoreApi<Faults>;

export function createFaultStore(): FaultStore {
  return createSessionStore('faults', NO_FAULTS);
}

export function subscribeToFault(
  faults: FaultStore,
  name: FaultName,
  listener: (isActive: boolean) => void,
): Unsubscribe {
  return faults.subscribe((current, previous) => {
    if (current[name] !== previous[name]) {
      listener(current[name]);
    }
  });
}

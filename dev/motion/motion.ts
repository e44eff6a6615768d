import {createStore, type StoreApi} from 'zustand/vanilla';
import type {MotionAvailability, MotionModule} from '@/native/MotionModule';
import {createEventSource} from '@/services/eventSource';
import type {GravitySample, InterfaceOrientation, TiltAngles, Vector3} from '@/types/gesture';
import {subscribeToFault, type FaultStore} from '../faults';
import {createSampleTimer} from '../sampleTimer';
import {convertOrientationToGravity, convertTiltToGravity} from './gravity';

const SAMPLE_RATE_HZ = 100;

export const FLAT_TILT: TiltAngles = {pitchDeg: 0, rollDeg: 0};

export type MotionInput =
  | {source: 'pad'; tilt: TiltAngles}
  /** `gravity` is null until the browser reports an orientation. */
  | {source: 'sensor'; gravity: Vector3 | null}
  | {source: 'script'; gravity: Vector3};

export interface RigMotion {
  module: MotionModule;
  input: StoreApi<MotionInput>;
  setInput(input: MotionInput): void;
}

export function createRigMotion(
  faults: FaultStore,
  getInterfaceOrientation: () => InterfaceOrientation,
): RigMotion {
  const input = createStore<MotionInput>(() => ({source: 'pad', tilt: FLAT_TILT}));
  const samples = createEventSource<GravitySample>();
  const timer = createSampleTimer(SAMPLE_RATE_HZ, emitSample);

  function getAvailability(): MotionAvailability {
    return faults.getState().noMotionSensor ? 'unavailable' : 'available';
  }

  function readGravity(): Vector3 | null {
    const current = input.getState();
    return current.source === 'pad'
      ? convertTiltToGravity(current.tilt, getInterfaceOrientation())
      : current.gravity;
  }

  function emitSample(): void {
    const gravity = readGravity();
    if (gravity && getAvailability() === 'available') {
      samples.emit({...gravity, timestamp: performance.now()});
    }
  }

  function handleOrientation({beta, gamma}: DeviceOrientationEvent): void {
    if (beta !== null && gamma !== null) {
      input.setState({gravity: convertOrientationToGravity(beta, gamma)});
    }
  }

  function setInput(nextInput: MotionInput): void {
    input.setState(nextInput, true);
    if (nextInput.source === 'sensor') {
      window.addEventListener('deviceorientation', handleOrientation);
    } else {
      window.removeEventListener('deviceorientation', handleOrientation);
    }
    timer.emitNow();
  }

  const module: MotionModule = {
    getAvailability,
    onAvailabilityChange: listener =>
      subscribeToFault(faults, 'noMotionSensor', () => listener(getAvailability())),
    onGravity(listener) {
      const unsubscribe = samples.subscribe(listener);
      timer.start();
      return () => {
        unsubscribe();
        if (samples.countListeners() === 0) {
          timer.stop();
        }
      };
    },
  };
  return {module, input, setInput};
}

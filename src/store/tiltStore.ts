import {createStore, type StoreApi} from 'zustand/vanilla';
import type {MotionAvailability, MotionModule} from '@/native/MotionModule';
import {createEventSource} from '@/services/eventSource';
import {createSteadyDetector} from '@/services/gesture/steadyDetector';
import {
  createTiltBasis,
  createTiltCenter,
  getTiltAxes,
  isGravityValid,
  measureTilt,
  type TiltBasis,
} from '@/services/gesture/tilt';
import type {Subscribe, Unsubscribe} from '@/types/events';
import type {
  AxisValues,
  GravitySample,
  InterfaceOrientation,
  TiltAngles,
  TiltCenter,
} from '@/types/gesture';
import {observeSetting, type SettingsStore} from './settingsStore';
import {observeControlMode, type SoundStore} from './soundStore';

export interface TiltState {
  availability: MotionAvailability;
  /** False while Motion mode has no calibration and waits for a steady reading. */
  hasCenter: boolean;
  /** `calibrateCenter` has started the sensor, and waits for a steady reading. */
  isCalibrating: boolean;
  /** Stores the current angle as the centre. Works in any mode. */
  calibrateCenter(): void;
  /** The tilt from the centre at the sensor's rate, outside the state so that nothing renders. */
  onTilt: Subscribe<TiltAngles>;
  dispose(): void;
}

export type TiltStore = StoreApi<TiltState>;

export interface TiltStoreOptions {
  motion: MotionModule;
  settings: SettingsStore;
  sound: SoundStore;
  getInterfaceOrientation(): InterfaceOrientation;
  applyAxes(axes: AxisValues): void;
}

export function createTiltStore(options: TiltStoreOptions): TiltStore {
  const {motion, settings, sound, getInterfaceOrientation, applyAxes} = options;
  const tiltStream = createEventSource<TiltAngles>();
  let stopSensor: Unsubscribe | null = null;
  let detectSteady = createSteadyDetector();
  let latestSample: GravitySample | null = null;
  let basis: TiltBasis | null = null;

  const stopAvailabilityUpdates = motion.onAvailabilityChange(handleAvailabilityChange);

  const store = createStore<TiltState>((set, get) => ({
    availability: motion.getAvailability(),
    hasCenter: false,
    isCalibrating: false,
    calibrateCenter() {
      if (latestSample) {
        storeCenter(latestSample);
      } else if (get().availability === 'available') {
        set({isCalibrating: true});
        updateSensor();
      }
    },
    onTilt: tiltStream.subscribe,
    dispose() {
      stopAvailabilityUpdates();
      stopSensor?.();
    },
  }));

  function isMotionMode(): boolean {
    return sound.getState().sound.controlMode === 'motion';
  }

  function setCenter(center: TiltCenter | null): void {
    basis = center && createTiltBasis(center);
    store.setState({hasCenter: basis !== null});
  }

  function storeCenter(sample: GravitySample): void {
    const tiltCenter = createTiltCenter(sample, getInterfaceOrientation());
    settings.getState().updateSettings({tiltCenter});
    store.setState({isCalibrating: false});
    applySample(sample);
    updateSensor();
  }

  function applySample(sample: GravitySample): void {
    if (basis && isMotionMode()) {
      const tilt = measureTilt(sample, basis);
      applyAxes(getTiltAxes(tilt, settings.getState().settings.deadZoneDeg));
      tiltStream.emit(tilt);
    }
  }

  function handleSample(sample: GravitySample): void {
    if (!isGravityValid(sample)) {
      return;
    }
    latestSample = sample;
    if (store.getState().isCalibrating && detectSteady(sample)) {
      storeCenter(sample);
      return;
    }
    if (!basis && detectSteady(sample)) {
      setCenter(createTiltCenter(sample, getInterfaceOrientation()));
    }
    applySample(sample);
  }

  function handleAvailabilityChange(availability: MotionAvailability): void {
    store.setState({availability, isCalibrating: false});
    updateSensor();
  }

  function updateSensor(): void {
    if (isMotionMode() || store.getState().isCalibrating) {
      stopSensor ??= motion.onGravity(handleSample);
    } else if (stopSensor) {
      stopSensor();
      stopSensor = null;
      latestSample = null;
      detectSteady = createSteadyDetector();
      // An automatic centre lasts until Motion mode ends; only a calibrated one is kept.
      setCenter(settings.getState().settings.tiltCenter);
    }
  }

  observeSetting(settings, 'tiltCenter', setCenter);
  observeControlMode(sound, updateSensor);
  return store;
}

import type {MotionAvailability, MotionModule} from '@/native/MotionModule';
import {createEventSource} from '@/services/eventSource';
import type {GravitySample} from '@/types/gesture';
import type {Spec} from './NativeTeyuraMotion';

/** A sensor can be present and still deliver nothing, as in a host that withholds motion data. */
export const FIRST_SAMPLE_TIMEOUT_MS = 2000;

export function createMotionAdapter(native: Spec): MotionModule {
  const hasSensor = native.hasSensor();
  const samples = createEventSource<GravitySample>();
  const availabilityChanges = createEventSource<MotionAvailability>();
  let isRunning = false;
  let hasTimedOut = false;
  let firstSampleTimer: ReturnType<typeof setTimeout> | undefined;

  function getAvailability(): MotionAvailability {
    return hasSensor && !hasTimedOut ? 'available' : 'unavailable';
  }

  function setTimedOut(value: boolean): void {
    hasTimedOut = value;
    availabilityChanges.emit(getAvailability());
    updateSensor();
  }

  function clearFirstSampleTimer(): void {
    if (firstSampleTimer !== undefined) {
      clearTimeout(firstSampleTimer);
      firstSampleTimer = undefined;
    }
  }

  function updateSensor(): void {
    // A sensor that timed out stays on without listeners: only a sample can make it available again.
    const shouldRun = hasSensor && (samples.countListeners() > 0 || hasTimedOut);
    if (shouldRun === isRunning) {
      return;
    }
    isRunning = shouldRun;
    if (shouldRun) {
      firstSampleTimer = setTimeout(() => setTimedOut(true), FIRST_SAMPLE_TIMEOUT_MS);
      native.startUpdates();
    } else {
      clearFirstSampleTimer();
      native.stopUpdates();
    }
  }

  native.onGravity(sample => {
    clearFirstSampleTimer();
    if (hasTimedOut) {
      setTimedOut(false);
    }
    samples.emit(sample);
  });

  return {
    getAvailability,
    onAvailabilityChange: availabilityChanges.subscribe,
    onGravity(listener) {
      const unsubscribe = samples.subscribe(listener);
      updateSensor();
      return () => {
        unsubscribe();
        updateSensor();
      };
    },
  };
}

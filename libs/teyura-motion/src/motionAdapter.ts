import type {MotionAvailability, MotionModule} from '@/native/MotionModule';
import type {GravitySample} from '@/types/gesture';
import type {Spec} from './NativeTeyuraMotion';

/** A sensor can be present and still deliver nothing, as in a host that withholds motion data. */
export const FIRST_SAMPLE_TIMEOUT_MS = 2000;

export function createMotionAdapter(native: Spec): MotionModule {
  const hasSensor = native.hasSensor();
  const gravityListeners = new Set<(sample: GravitySample) => void>();
  const availabilityListeners = new Set<(availability: MotionAvailability) => void>();
  let isRunning = false;
  let hasTimedOut = false;
  let firstSampleTimer: ReturnType<typeof setTimeout> | undefined;

  function getAvailability(): MotionAvailability {
    return hasSensor && !hasTimedOut ? 'available' : 'unavailable';
  }

  function setTimedOut(value: boolean): void {
    hasTimedOut = value;
    availabilityListeners.forEach(listener => listener(getAvailability()));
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
    const shouldRun = hasSensor && (gravityListeners.size > 0 || hasTimedOut);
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
    gravityListeners.forEach(listener => listener(sample));
  });

  return {
    getAvailability,
    onAvailabilityChange(listener) {
      availabilityListeners.add(listener);
      return () => {
        availabilityListeners.delete(listener);
      };
    },
    onGravity(listener) {
      gravityListeners.add(listener);
      updateSensor();
      return () => {
        gravityListeners.delete(listener);
        updateSensor();
      };
    },
  };
}

import {createEventSource} from '@/services/eventSource';

const CAMERA_FRAME_MS = 17;
const MOTION_SAMPLE_MS = 10;

/** `replayFrame` needs Jest's fake timers, which it advances by one frame. */
export function createFakeHandPose() {
  const observation = createEventSource();
  return {
    events: {observation},
    start: jest.fn(async () => {}),
    stop: jest.fn(),
    onObservation: observation.subscribe,
    replayFrame(...hands) {
      jest.advanceTimersByTime(CAMERA_FRAME_MS);
      observation.emit({timestamp: performance.now(), width: 1000, height: 1000, hands});
    },
  };
}

/** `replayGravity` needs Jest's fake timers, which it advances by `durationMs`. */
export function createFakeMotion() {
  const events = {gravity: createEventSource(), availabilityChange: createEventSource()};
  return {
    events,
    getAvailability: jest.fn(() => 'available'),
    onAvailabilityChange: events.availabilityChange.subscribe,
    onGravity: events.gravity.subscribe,
    isRunning: () => events.gravity.countListeners() > 0,
    replayGravity(gravity, durationMs = MOTION_SAMPLE_MS) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += MOTION_SAMPLE_MS) {
        jest.advanceTimersByTime(MOTION_SAMPLE_MS);
        events.gravity.emit({...gravity, timestamp: performance.now()});
      }
    },
  };
}

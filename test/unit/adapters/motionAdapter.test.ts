import {
  createMotionAdapter,
  FIRST_SAMPLE_TIMEOUT_MS,
} from '../../../libs/teyura-motion/src/motionAdapter';

const FLAT_SAMPLE = {timestamp: 10, x: 0, y: 0, z: -1};

function createFixture({hasSensor = true} = {}) {
  const sensor = {isRunning: false, emitSample: null};
  const native = {
    hasSensor: () => hasSensor,
    startUpdates: jest.fn(() => (sensor.isRunning = true)),
    stopUpdates: () => (sensor.isRunning = false),
    onGravity: listener => (sensor.emitSample = listener),
  };
  const motion = createMotionAdapter(native);
  const availabilityChanges = [];
  motion.onAvailabilityChange(availability => availabilityChanges.push(availability));
  return {motion, native, sensor, availabilityChanges};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('motion adapter', () => {
  it('leaves the sensor off until there is a listener', () => {
    expect(createFixture().sensor.isRunning).toBe(false);
  });

  it('shares one sensor between listeners', () => {
    const {motion, native, sensor} = createFixture();
    const listeners = [jest.fn(), jest.fn()];
    listeners.forEach(listener => motion.onGravity(listener));

    sensor.emitSample(FLAT_SAMPLE);

    expect(native.startUpdates).toHaveBeenCalledTimes(1);
    listeners.forEach(listener => expect(listener).toHaveBeenCalledWith(FLAT_SAMPLE));
  });

  it('stops the sensor only after the last listener unsubscribes', () => {
    const {motion, sensor} = createFixture();
    const unsubscribeFirst = motion.onGravity(jest.fn());
    const unsubscribeSecond = motion.onGravity(jest.fn());

    unsubscribeFirst();
    unsubscribeFirst();
    expect(sensor.isRunning).toBe(true);

    unsubscribeSecond();
    expect(sensor.isRunning).toBe(false);
  });

  it('is unavailable, and starts nothing, without a sensor', () => {
    const {motion, sensor} = createFixture({hasSensor: false});

    motion.onGravity(jest.fn());

    expect(motion.getAvailability()).toBe('unavailable');
    expect(sensor.isRunning).toBe(false);
  });

  it('becomes unavailable when a started sensor delivers nothing', () => {
    const {motion, availabilityChanges} = createFixture();
    motion.onGravity(jest.fn());

    jest.advanceTimersByTime(FIRST_SAMPLE_TIMEOUT_MS);

    expect(motion.getAvailability()).toBe('unavailable');
    expect(availabilityChanges).toEqual(['unavailable']);
  });

  it('stays available through a pause after the first sample, as when the app is suspended', () => {
    const {motion, sensor, availabilityChanges} = createFixture();
    motion.onGravity(jest.fn());
    sensor.emitSample(FLAT_SAMPLE);

    jest.advanceTimersByTime(10 * FIRST_SAMPLE_TIMEOUT_MS);

    expect(availabilityChanges).toEqual([]);
  });

  it('does not time out after the sensor is stopped', () => {
    const {motion, availabilityChanges} = createFixture();
    const unsubscribe = motion.onGravity(jest.fn());

    unsubscribe();
    jest.advanceTimersByTime(FIRST_SAMPLE_TIMEOUT_MS);

    expect(availabilityChanges).toEqual([]);
  });

  it('recovers when a sample arrives after the timeout', () => {
    const {motion, sensor, availabilityChanges} = createFixture();
    motion.onGravity(jest.fn());
    jest.advanceTimersByTime(FIRST_SAMPLE_TIMEOUT_MS);

    sensor.emitSample(FLAT_SAMPLE);
    sensor.emitSample(FLAT_SAMPLE);

    expect(availabilityChanges).toEqual(['unavailable', 'available']);
  });

  it('keeps a timed-out sensor on without listeners until it recovers', () => {
    const {motion, sensor} = createFixture();
    const unsubscribe = motion.onGravity(jest.fn());
    jest.advanceTimersByTime(FIRST_SAMPLE_TIMEOUT_MS);

    unsubscribe();
    expect(sensor.isRunning).toBe(true);

    sensor.emitSample(FLAT_SAMPLE);
    expect(sensor.isRunning).toBe(false);
  });
});

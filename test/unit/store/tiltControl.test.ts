import {launchApp} from '../../support/app';
import {FLAT, tiltForward, UPRIGHT} from '../../support/gestures';

jest.useFakeTimers();

const STEADY_MS = 200;
const MIDPOINT_HZ = 5;
const MAX_HZ = 20;

let app;
let motion;
const getRateHz = () => app.engine.params['tremolo.rateHz'];

beforeEach(() => {
  app = launchApp();
  motion = app.modules.motion;
  app.sound.getState().setControlMode('motion');
});

test('the first steady reading becomes the centre, not a false flat sample', () => {
  motion.replayGravity(FLAT);
  motion.replayGravity(UPRIGHT, STEADY_MS);
  motion.replayGravity(tiltForward(45));
  expect(getRateHz()).toBeCloseTo(MAX_HZ, 6);
});

test('a device that keeps moving gets no automatic centre', () => {
  for (let angleDeg = 0; angleDeg < 60; angleDeg++) {
    motion.replayGravity(tiltForward(angleDeg));
  }
  expect(app.tilt.getState().hasCenter).toBe(false);
});

test('an automatic centre is not stored', () => {
  motion.replayGravity(UPRIGHT, STEADY_MS);
  expect(app.getSettings().tiltCenter).toBeNull();
});

test('entering Motion again takes a new automatic centre', () => {
  motion.replayGravity(UPRIGHT, STEADY_MS);
  app.sound.getState().setControlMode('off');
  app.sound.getState().setControlMode('motion');
  motion.replayGravity(tiltForward(30), STEADY_MS);
  motion.replayGravity(tiltForward(30 + 23.5));
  expect(getRateHz()).toBeCloseTo(10, 6);
});

test('Center returns the value to the midpoint at once', () => {
  motion.replayGravity(UPRIGHT, STEADY_MS);
  motion.replayGravity(tiltForward(30));
  jest.advanceTimersByTime(9);
  app.tilt.getState().calibrateCenter();
  expect(getRateHz()).toBeCloseTo(MIDPOINT_HZ, 6);
});

test('a calibrated centre survives a restart', async () => {
  motion.replayGravity(tiltForward(10));
  app.tilt.getState().calibrateCenter();
  app = await app.relaunch();
  app.modules.motion.replayGravity(tiltForward(55));
  expect(getRateHz()).toBeCloseTo(MAX_HZ, 6);
});

test('calibrating in mode Off runs the sensor until a steady reading', () => {
  app.sound.getState().setControlMode('off');
  app.tilt.getState().calibrateCenter();
  motion.replayGravity(FLAT);
  motion.replayGravity(UPRIGHT, STEADY_MS);
  expect(app.getSettings().tiltCenter).toEqual({pitch: -90, roll: 0, orientation: 'portrait'});
  expect(motion.isRunning()).toBe(false);
});

test('the dead zone setting holds the midpoint', () => {
  app.settings.getState().updateSettings({deadZoneDeg: 10});
  motion.replayGravity(UPRIGHT, STEADY_MS);
  motion.replayGravity(tiltForward(30));
  motion.replayGravity(tiltForward(9));
  expect(getRateHz()).toBeCloseTo(MIDPOINT_HZ, 6);
});

test.each([
  {x: NaN, y: 0, z: -1},
  {x: 0, y: 0, z: 0},
  {x: Infinity, y: 0, z: 0},
])('gravity %j holds the value', gravity => {
  motion.replayGravity(UPRIGHT, STEADY_MS);
  motion.replayGravity(tiltForward(50));
  motion.replayGravity(gravity);
  expect(getRateHz()).toBe(MAX_HZ);
});

test('the sensor stops when Motion mode ends', () => {
  app.sound.getState().setControlMode('off');
  expect(motion.isRunning()).toBe(false);
});

test('rotation is locked during Motion mode alone', () => {
  app.sound.getState().setControlMode('off');
  expect(app.modules.system.setRotationLocked.mock.calls).toEqual([[false], [true], [false]]);
});

test('a sensor that reports itself unavailable ends a pending calibration', () => {
  app.tilt.getState().calibrateCenter();
  motion.events.availabilityChange.emit('unavailable');
  expect(app.tilt.getState()).toMatchObject({availability: 'unavailable', isCalibrating: false});
});

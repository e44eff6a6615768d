import fc from 'fast-check';
import {PARAMS_BY_KEY} from '@/config/effects';
import {launchInCameraMode} from '../../support/app';
import {createHand} from '../../support/gestures';

jest.useFakeTimers();

const FIST = createHand({tipRatio: 0.9});
const OPEN_HAND = createHand({tipRatio: 1.9});

let app;
let replayFrame;
const getMix = () => app.engine.params['ringmod.mix'];

beforeEach(async () => {
  app = await launchInCameraMode('ringmod');
  replayFrame = app.modules.handPose.replayFrame;
});

test('a frame reaches the engine synchronously, with the smoothing setting', () => {
  app.settings.getState().updateSettings({smoothingMs: 120});
  replayFrame(OPEN_HAND);
  expect(app.modules.audio.setParam).toHaveBeenCalledWith('ringmod.mix', 1, 120);
});

test('the last frame of a burst reaches the engine', () => {
  replayFrame(OPEN_HAND);
  app.modules.handPose.events.observation.emit({timestamp: 0, width: 9, height: 9, hands: [FIST]});
  jest.advanceTimersByTime(8);
  expect(getMix()).toBe(0);
});

test('gestures leave the other effects alone', () => {
  replayFrame(OPEN_HAND);
  expect(app.engine.params['tremolo.depth']).toBe(0.6);
});

test('gestures change no sound state', () => {
  const stateBefore = app.sound.getState();
  replayFrame(OPEN_HAND);
  expect(app.sound.getState()).toBe(stateBefore);
});

test('gestures write nothing to storage', () => {
  jest.advanceTimersByTime(1000);
  const {writeCount} = app.modules.storage;
  for (let frameIndex = 0; frameIndex < 200; frameIndex++) {
    replayFrame(frameIndex % 2 ? FIST : OPEN_HAND);
  }
  expect(app.modules.storage.writeCount).toBe(writeCount);
});

test('mode Off returns to the base value', () => {
  replayFrame(OPEN_HAND);
  app.sound.getState().setControlMode('off');
  expect(getMix()).toBe(0.5);
});

test('clearing a mapping returns its parameter to the base value', () => {
  replayFrame(OPEN_HAND);
  app.sound.getState().setGestureSource('ringmod.mix', 'none');
  replayFrame(OPEN_HAND);
  expect(getMix()).toBe(0.5);
});

test('an edited range applies to the next frame', () => {
  app.sound.getState().updateGestureMapping('ringmod.mix', 'camera', {max: 0.7});
  replayFrame(OPEN_HAND);
  expect(getMix()).toBe(0.7);
});

test('arbitrary joints never reach the engine as an illegal value', () => {
  const anyNumber = fc.oneof(fc.double(), fc.double({min: 0, max: 1}), fc.constant(0.9));
  const joint = fc.record({
    x: anyNumber,
    y: anyNumber,
    confidence: fc.constantFrom(0, NaN, 1, 1, 1),
  });
  const hands = fc.sample(fc.array(joint, {maxLength: 22, size: 'max'}), {seed: 3, numRuns: 2000});
  app.modules.audio.setParam.mockClear();
  hands.forEach(hand => replayFrame(hand));
  const {calls} = app.modules.audio.setParam.mock;
  const isLegal = ([key, value]) =>
    value >= PARAMS_BY_KEY[key].min && value <= PARAMS_BY_KEY[key].max;
  expect(calls.length).toBeGreaterThan(100);
  expect(calls.filter(call => !isLegal(call))).toEqual([]);
});

describe('Hold', () => {
  beforeEach(() => {
    replayFrame(OPEN_HAND);
    app.sound.getState().setHeld(true);
  });

  test('freezes the gesture values', () => {
    replayFrame(FIST);
    expect(getMix()).toBe(1);
  });

  test('gives control back when released', () => {
    app.sound.getState().setHeld(false);
    replayFrame(FIST);
    expect(getMix()).toBe(0);
  });

  test('lets a slider move the value', () => {
    app.sound.getState().setValue('ringmod.mix', 0.3);
    expect(getMix()).toBe(0.3);
  });

  test('ends with mode Off', () => {
    app.sound.getState().setControlMode('off');
    expect(app.sound.getState().isHeld).toBe(false);
  });
});

describe('priority', () => {
  test.each([
    [1950, 0.3],
    [2000, 1],
  ])('%d ms after a manual change to 0.3, an open hand gives %f', (delayMs, expected) => {
    app.sound.getState().setValue('ringmod.mix', 0.3);
    jest.advanceTimersByTime(delayMs);
    replayFrame(OPEN_HAND);
    expect(getMix()).toBe(expected);
  });

  test('suspends only the changed parameter', () => {
    app.sound.getState().setValue('ringmod.mix', 0.3);
    replayFrame(createHand({wristY: 0.95}));
    expect(app.engine.params['ringmod.carrierHz']).toBe(1760);
  });

  test('ends when a preset is loaded', () => {
    app.sound.getState().setValue('ringmod.mix', 0.3);
    app.sound.getState().applyPreset(app.sound.getState().capturePreset());
    replayFrame(OPEN_HAND);
    expect(getMix()).toBe(1);
  });

  test('lasts while a finger rests on the slider', () => {
    app.sound.getState().setParamTouched('ringmod.mix', true);
    jest.advanceTimersByTime(5000);
    replayFrame(OPEN_HAND);
    expect(getMix()).toBe(0.5);
  });
});

describe('a lost hand', () => {
  beforeEach(() => replayFrame(OPEN_HAND));

  test('holds the values', () => {
    replayFrame();
    jest.advanceTimersByTime(3000);
    expect(getMix()).toBe(1);
  });

  test('includes one below the confidence threshold', () => {
    replayFrame(createHand({tipRatio: 0.9, confidence: 0.5}));
    expect(getMix()).toBe(1);
  });

  test.each([
    [1499, false],
    [1500, true],
  ])('%d ms after frames stop, isHandLost is %s', (delayMs, expected) => {
    jest.advanceTimersByTime(delayMs);
    expect(app.hand.getState().isHandLost).toBe(expected);
  });

  test('is reported while empty frames keep coming', () => {
    for (let frameIndex = 0; frameIndex < 90; frameIndex++) {
      replayFrame();
    }
    expect(app.hand.getState().isHandLost).toBe(true);
  });

  test('is found again by the next good frame', () => {
    jest.advanceTimersByTime(2000);
    replayFrame(FIST);
    expect(app.hand.getState().isHandLost).toBe(false);
  });
});

describe('setting the hand range', () => {
  test('takes the openness in view', () => {
    replayFrame(OPEN_HAND);
    expect(app.hand.getState().captureHandRange('open')).toBe('saved');
    expect(app.getSettings().handRange).toEqual({closed: 0.1, open: expect.closeTo(0.75, 6)});
  });

  test('refuses a fist as the open end', () => {
    replayFrame(FIST);
    expect(app.hand.getState().captureHandRange('open')).toBe('rangeTooNarrow');
    expect(app.getSettings().handRange).toEqual({closed: 0.1, open: 0.5});
  });

  test('needs a hand in view', () => {
    replayFrame();
    expect(app.hand.getState().captureHandRange('closed')).toBe('noHand');
  });
});

import {launchApp} from '../../support/app';

jest.useFakeTimers();

const FEEDBACK = {kind: 'param', target: 'phaser.feedback'};
const MIX = {kind: 'param', target: 'phaser.mix'};

let app;

function learnTarget(target, cc, value = 10) {
  app.midiLearn.getState().startLearning(target);
  app.sendControlChange(cc, value);
}

function learnAction(action) {
  learnTarget({kind: 'action', target: action}, 80, 127);
  app.sendControlChange(80, 0);
}

function pressSwitch() {
  jest.advanceTimersByTime(100);
  app.sendControlChange(80, 127);
  app.sendControlChange(80, 0);
}

const listBindings = () => app.midiMappings.getState().mappings.map(({cc, target}) => [cc, target]);

beforeEach(() => {
  app = launchApp();
});

describe('a learned knob', () => {
  test('scales its value by 127, without smoothing', () => {
    learnTarget(FEEDBACK, 21);
    app.sendControlChange(21, 64);
    expect(app.modules.audio.setParam).toHaveBeenLastCalledWith(
      'phaser.feedback',
      expect.closeTo((64 / 127) * 0.95, 9),
    );
  });

  test('sweeps a frequency exponentially', () => {
    learnTarget({kind: 'param', target: 'autowah.cutoffHz'}, 21);
    app.sendControlChange(21, 64);
    expect(app.engine.params['autowah.cutoffHz']).toBeCloseTo(200 * 25 ** (64 / 127), 6);
  });

  test.each([{channel: 2}, {deviceId: 'other'}])('ignores the same CC from %j', origin => {
    learnTarget(FEEDBACK, 21);
    app.sendControlChange(21, 127, origin);
    expect(app.engine.params['phaser.feedback']).toBe(0.4);
  });

  test('is withheld from the instrument', () => {
    learnTarget(FEEDBACK, 21);
    expect(app.modules.audio.setLearnedControllers).toHaveBeenLastCalledWith([
      {sourceDeviceId: 'pedal', channel: 1, cc: 21},
    ]);
  });

  test('works after a restart', async () => {
    learnTarget(FEEDBACK, 21);
    app = await app.relaunch();
    app.sendControlChange(21, 0);
    expect(app.engine.params['phaser.feedback']).toBe(0);
  });

  test('stops working when cleared', () => {
    learnTarget(FEEDBACK, 21);
    app.midiMappings.getState().removeMapping(app.midiMappings.getState().mappings[0].id);
    app.sendControlChange(21, 0);
    expect(app.engine.params['phaser.feedback']).toBe(0.4);
  });
});

describe('MIDI Learn', () => {
  test('times out after 10 s', () => {
    app.midiLearn.getState().startLearning(FEEDBACK);
    jest.advanceTimersByTime(10000);
    app.sendControlChange(21, 10);
    expect(app.midiLearn.getState().progress.status).toBe('timedOut');
    expect(listBindings()).toEqual([]);
  });

  test('replaces the previous controller of the same target', () => {
    learnTarget(FEEDBACK, 21);
    learnTarget(FEEDBACK, 22);
    expect(listBindings()).toEqual([[22, 'phaser.feedback']]);
  });

  describe('of a controller in use', () => {
    beforeEach(() => {
      learnTarget(FEEDBACK, 21);
      learnTarget(MIX, 21);
    });

    test('asks, without a timeout', () => {
      jest.advanceTimersByTime(60000);
      expect(app.midiLearn.getState().progress).toMatchObject({
        status: 'conflict',
        existingMapping: FEEDBACK,
      });
    });

    test('does not move the old target while asking', () => {
      app.sendControlChange(21, 127);
      expect(app.engine.params['phaser.feedback']).toBe(0.4);
    });

    test('replaces the mapping when confirmed', () => {
      app.midiLearn.getState().confirmReplacement();
      expect(listBindings()).toEqual([[21, 'phaser.mix']]);
    });

    test('keeps the mapping when declined', () => {
      app.midiLearn.getState().cancelLearning();
      expect(listBindings()).toEqual([[21, 'phaser.feedback']]);
    });
  });
});

describe('a foot switch', () => {
  test('does not fire on the press that teaches it', () => {
    learnAction('nextEffect');
    expect(app.engine.effect).toBe('tremolo');
  });

  test.each([
    ['nextEffect', {effect: 'flanger'}],
    ['previousEffect', {effect: 'autowah'}],
    ['bypassToggle', {bypass: true}],
  ])('learned to %s gives %j', (action, expected) => {
    learnAction(action);
    pressSwitch();
    expect(app.engine).toMatchObject(expected);
  });

  test.each([
    ['motion', true],
    ['off', false],
  ])('learned to holdToggle in mode %s leaves isHeld %s', (mode, expected) => {
    app.sound.getState().setControlMode(mode);
    learnAction('holdToggle');
    pressSwitch();
    expect(app.sound.getState().isHeld).toBe(expected);
  });

  test('learned to nextPreset loads a preset', () => {
    app.presets.getState().savePreset('Tremolo', app.sound.getState().capturePreset());
    app.sound.getState().setEffect('ringmod');
    learnAction('nextPreset');
    pressSwitch();
    expect(app.engine.effect).toBe('tremolo');
  });
});

describe('a stored mapping', () => {
  const mapping = {id: 'a', sourceDeviceId: null, channel: 1, cc: 21, min: 0, max: 1};

  test.each([
    ['param', 'chorus.rateHz'],
    ['param', 'constructor'],
    ['action', 'tapTempo'],
  ])('to the unknown %s "%s" changes nothing', (kind, target) => {
    app = launchApp({records: {midiMappings: [{...mapping, kind, target}]}});
    app.sendControlChange(21, 127);
    expect(app.engine).toEqual(launchApp().engine);
  });

  test('without a device id answers any device', () => {
    app = launchApp({records: {midiMappings: [{...mapping, ...MIX}]}});
    app.sendControlChange(21, 127, {deviceId: 'any'});
    expect(app.engine.params['phaser.mix']).toBe(1);
  });
});

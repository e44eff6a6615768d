import {launchApp, launchInCameraMode} from '../../support/app';
import {createHand} from '../../support/gestures';

jest.useFakeTimers();

let app;

function savePreset(name, owner = app) {
  jest.advanceTimersByTime(1000);
  owner.presets.getState().savePreset(name, owner.sound.getState().capturePreset());
  return owner.presets.getState().presets[0];
}

const listNames = (owner = app) => owner.presets.getState().presets.map(({name}) => name);

beforeEach(() => {
  app = launchApp();
});

test('a preset stores choices by their values', () => {
  app.sound.getState().setEffect('phaser');
  app.sound.getState().setValue('phaser.stages', 2);
  savePreset('Six');
  expect(app.modules.storage.getJson('presets')[0].params).toEqual({
    rateHz: 0.7,
    stages: 6,
    feedback: 0.4,
    mix: 0.5,
  });
});

test('loading returns the effect, values, mappings and mode', () => {
  const sound = app.sound.getState();
  sound.setEffect('phaser');
  sound.setValue('phaser.stages', 3);
  sound.setGestureSource('phaser.mix', 'tiltRoll');
  const expectedContent = sound.capturePreset();
  const preset = savePreset('Eight');
  sound.setValue('phaser.stages', 0);
  sound.setGestureSource('phaser.mix', 'none');
  sound.setControlMode('motion');
  sound.setEffect('tremolo');
  app.presets.getState().loadPreset(preset.id);
  expect(sound.capturePreset()).toEqual(expectedContent);
  expect(app.engine).toMatchObject({effect: 'phaser', params: {'phaser.stages': 3}});
});

test('loading leaves the other effects as they are', () => {
  const preset = savePreset('Tremolo');
  app.sound.getState().setValue('ringmod.mix', 0.9);
  app.presets.getState().loadPreset(preset.id);
  expect(app.getSound().values['ringmod.mix']).toBe(0.9);
});

describe('saved during a gesture', () => {
  let preset;

  beforeEach(async () => {
    app = await launchInCameraMode('ringmod');
    app.modules.handPose.replayFrame(createHand({tipRatio: 1.9}));
    preset = savePreset('Open');
  });

  test('holds what was sounding', () => {
    expect(preset.params.mix).toBe(1);
  });

  test('stays unchanged while the hand moves', () => {
    app.modules.handPose.replayFrame(createHand({tipRatio: 0.9}));
    expect(app.sound.getState().matchesPreset(preset)).toBe(true);
  });
});

test.each([
  ['a value', sound => sound.setValue('tremolo.depth', 0.1)],
  ['a range', sound => sound.updateGestureMapping('tremolo.depth', 'motion', {max: 0.5})],
  ['the effect', sound => sound.setEffect('flanger')],
  ['the mode', sound => sound.setControlMode('motion')],
])('editing %s counts as a change', (_description, editSound) => {
  const preset = savePreset('Tremolo');
  editSound(app.sound.getState());
  expect(app.sound.getState().matchesPreset(preset)).toBe(false);
});

test('an invalid name saves nothing', () => {
  expect(app.presets.getState().savePreset(' ', app.sound.getState().capturePreset())).toBe(
    'empty',
  );
  expect(listNames()).toEqual([]);
});

test('the list is newest first, and loading does not reorder it', () => {
  const [oldest] = ['A', 'B', 'C'].map(name => savePreset(name));
  app.presets.getState().loadPreset(oldest.id);
  expect(listNames()).toEqual(['C', 'B', 'A']);
});

test('next preset follows the list and wraps', () => {
  const [first, second, third] = ['A', 'B', 'C'].map(name => savePreset(name));
  const loadedIds = Array.from({length: 3}, () => {
    app.presets.getState().loadNextPreset();
    return app.getSettings().lastPresetId;
  });
  expect(loadedIds).toEqual([second.id, first.id, third.id]);
});

test('renaming to a taken name adds a suffix', () => {
  const [first] = ['A', 'B'].map(name => savePreset(name));
  app.presets.getState().renamePreset(first.id, 'B');
  expect(listNames()).toEqual(['B (2)', 'B']);
});

test('duplicating adds a copy with a suffix', () => {
  app.presets.getState().duplicatePreset(savePreset('A').id);
  expect(listNames()).toEqual(['A (2)', 'A']);
});

test('deleting the loaded preset keeps its sound, unsaved', () => {
  app.sound.getState().setValue('tremolo.depth', 0.2);
  app.presets.getState().deletePreset(savePreset('A').id);
  expect(app.getSettings().lastPresetId).toBeNull();
  expect(app.engine.params['tremolo.depth']).toBe(0.2);
});

test('deleting one of two stored presets with the same id keeps the other', () => {
  const preset = savePreset('A');
  app = launchApp({records: {presets: [preset, {...preset, name: 'B'}]}});
  app.presets.getState().deletePreset(preset.id);
  expect(listNames()).toEqual(['B']);
});

test('a save keeps what another process saved in the meantime', () => {
  savePreset('Other', launchApp({storage: app.modules.storage}));
  savePreset('Own');
  expect(listNames()).toEqual(['Own', 'Other']);
});

test('a preset whose write failed is stored by the next write', () => {
  app.modules.storage.shouldFailWrites = true;
  savePreset('A');
  app.modules.storage.shouldFailWrites = false;
  savePreset('B');
  expect(listNames(launchApp({storage: app.modules.storage}))).toEqual(['B', 'A']);
});

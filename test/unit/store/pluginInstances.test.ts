import {DEFAULT_GESTURE_MAPPINGS} from '@/config/defaults';
import {createInstanceRegistryStore} from '@/store/instanceRegistryStore';
import {createFakeExtensionModules} from '../../fakes/modules';
import {launchApp} from '../../support/app';
import {tiltForward, UPRIGHT} from '../../support/gestures';

jest.useFakeTimers();

const MOTION_STATE = JSON.stringify({
  formatVersion: 1,
  controlMode: 'motion',
  tiltCenter: {pitch: -90, roll: 0, orientation: 'portrait'},
});

let modules;
let registry;

function addInstance(id, panelState = null) {
  const unit = modules.host.addInstance(id, panelState);
  return {unit, ...registry.getState().storesByInstanceId.get(id)};
}

beforeEach(() => {
  modules = createFakeExtensionModules();
  registry = createInstanceRegistryStore(modules);
});

test('a new instance starts in mode Off, whatever the app uses', () => {
  modules.storage.set('sound', JSON.stringify({controlMode: 'motion'}));
  expect(addInstance('a').sound.getState().sound.controlMode).toBe('off');
});

test('opening an instance writes nothing to the host', () => {
  const {unit} = addInstance('a', MOTION_STATE);
  const writers = [unit.setParam, unit.setEffect, unit.setBypass, unit.setPanelState];
  expect(writers.flatMap(writer => writer.mock.calls)).toEqual([]);
});

test('tilt moves a restored instance whose panel never opened, and no other', () => {
  const restored = addInstance('a', MOTION_STATE);
  const other = addInstance('b');
  modules.motion.replayGravity(tiltForward(50));
  expect(restored.unit.setGestureParam).toHaveBeenCalledWith('tremolo.rateHz', 20, 80);
  expect(other.unit.setGestureParam).not.toHaveBeenCalled();
});

test.each([
  [1900, 2],
  [2000, 20],
])('%d ms after automation to 2 Hz, a full tilt gives %d Hz', (delayMs, expected) => {
  const {unit} = addInstance('a', MOTION_STATE);
  unit.automateParam('tremolo.rateHz', 2);
  jest.advanceTimersByTime(delayMs);
  modules.motion.replayGravity(tiltForward(50));
  expect(unit.state.params['tremolo.rateHz']).toBe(expected);
});

test('clearing a tilt mapping keeps the hand mapping, which the panel does not show', () => {
  const {sound} = addInstance('a');
  sound.getState().setGestureSource('tremolo.rateHz', 'none');
  const mappings = sound.getState().capturePreset().gestureMappings;
  expect(mappings.filter(({param}) => param === 'rateHz')).toMatchObject([{source: 'handHeight'}]);
});

test('a tilt that the unit dropped during a bounce applies afterwards', () => {
  const {unit} = addInstance('a', MOTION_STATE);
  unit.setGestureParam.mockImplementationOnce(() => {});
  modules.motion.replayGravity(tiltForward(50), 20);
  expect(unit.state.params['tremolo.rateHz']).toBe(20);
});

test('a host change reaches the store without being written back', () => {
  const {unit, sound} = addInstance('a');
  unit.automateParam('autowah.cutoffHz', 1200);
  expect(sound.getState().sound.values['autowah.cutoffHz']).toBe(1200);
  expect(unit.setParam).not.toHaveBeenCalled();
});

test('mappings, mode and tilt centre return from the saved panel state', () => {
  const first = addInstance('a');
  first.sound.getState().setControlMode('motion');
  first.sound.getState().setGestureSource('tremolo.shape', 'tiltRoll');
  modules.motion.replayGravity(UPRIGHT);
  first.tilt.getState().calibrateCenter();
  const reopened = addInstance('b', first.unit.getPanelState());
  expect(reopened.sound.getState().sound).toEqual(first.sound.getState().sound);
  expect(reopened.settings.getState().settings.tiltCenter).toMatchObject({pitch: -90});
});

test('an instance saved during Hold ignores tilt when it is reopened', () => {
  const first = addInstance('a', MOTION_STATE);
  first.sound.getState().setHeld(true);
  const reopened = addInstance('b', first.unit.getPanelState());
  modules.motion.replayGravity(tiltForward(50));
  expect(reopened.unit.setGestureParam).not.toHaveBeenCalled();
});

test('state restored into a running instance starts its tilt', () => {
  const {unit} = addInstance('a');
  unit.state.panelState = MOTION_STATE;
  unit.events.stateRestore.emit();
  modules.motion.replayGravity(tiltForward(50));
  expect(unit.state.params['tremolo.rateHz']).toBe(20);
});

test('state restored into a running instance brings its Hold', () => {
  const {unit, sound} = addInstance('a');
  unit.state.panelState = JSON.stringify({controlMode: 'motion', isHeld: true});
  unit.events.stateRestore.emit();
  expect(sound.getState().isHeld).toBe(true);
});

test('newer state loads its known fields and is not rewritten', () => {
  const {unit, sound} = addInstance('a');
  unit.state.panelState = JSON.stringify({formatVersion: 9, controlMode: 'motion', curve: 2});
  unit.events.stateRestore.emit();
  unit.events.panelAppear.emit();
  expect(sound.getState().sound.controlMode).toBe('motion');
  expect(unit.setPanelState).not.toHaveBeenCalled();
});

test.each(['{"gestureMappings":', '[]', '{"gestureMappings":7}'])(
  'damaged state %s gives the default mappings',
  json => {
    expect(addInstance('a', json).sound.getState().sound.gestureMappings).toEqual(
      DEFAULT_GESTURE_MAPPINGS,
    );
  },
);

test('a camera preset loads as Off and counts as unchanged', () => {
  const app = launchApp({storage: modules.storage});
  app.sound.getState().setControlMode('camera');
  app.presets.getState().savePreset('Camera', app.sound.getState().capturePreset());
  const {presets, sound} = addInstance('a');
  const [preset] = presets.getState().presets;
  presets.getState().loadPreset(preset.id);
  expect(sound.getState().sound.controlMode).toBe('off');
  expect(sound.getState().matchesPreset(preset)).toBe(true);
});

test('a panel that appears takes the language from the app, but not its tilt centre', () => {
  const {unit, settings} = addInstance('a');
  const tiltCenter = {pitch: 1, roll: 2, orientation: 'portrait'};
  modules.storage.set('settings', JSON.stringify({language: 'ja', tiltCenter}));
  unit.events.panelAppear.emit();
  expect(settings.getState().settings).toMatchObject({language: 'ja', tiltCenter: null});
});

test('a removed instance releases the sensor and its listeners', () => {
  const {unit} = addInstance('a', MOTION_STATE);
  modules.host.removeInstance('a');
  const eventSources = [...Object.values(unit.events), ...Object.values(modules.motion.events)];
  expect(eventSources.filter(source => source.countListeners() > 0)).toEqual([]);
  expect(registry.getState().storesByInstanceId.size).toBe(0);
});

import {flushPromises, launchApp} from '../../support/app';

jest.useFakeTimers();

const PIANO = {componentId: 'piano', name: 'Piano', manufacturer: 'Maker'};
const ORGAN = {componentId: 'organ', name: 'Organ', manufacturer: 'Maker'};

function installInstruments({audio}) {
  audio.listInstruments.mockResolvedValue([PIANO, ORGAN]);
  audio.getInstrumentState.mockResolvedValue('c3RhdGU=');
}

let app;
let bridge;

beforeEach(async () => {
  app = launchApp({configure: installInstruments});
  bridge = app.modules.audio;
  await app.instrument.getState().chooseInstrument(PIANO);
});

test('a chosen instrument becomes the input', () => {
  expect(app.instrument.getState()).toMatchObject({status: 'loaded', instrument: PIANO});
  expect(bridge.setInputSource).toHaveBeenLastCalledWith('instrument');
});

test('a restart restores the instrument with its state', async () => {
  const relaunchedApp = await app.relaunch({configure: installInstruments});
  await flushPromises();
  expect(relaunchedApp.modules.audio.loadInstrument).toHaveBeenCalledWith('piano', 'c3RhdGU=');
});

test('a refused load is reported', async () => {
  bridge.loadInstrument.mockRejectedValue(new Error('refused'));
  await app.instrument.getState().chooseInstrument(ORGAN);
  expect(app.instrument.getState().status).toBe('loadFailed');
});

test('a missing component is reported, and its state is kept', async () => {
  const relaunchedApp = await app.relaunch({
    configure: ({audio}) => audio.loadInstrument.mockRejectedValue(new Error('missing')),
  });
  await flushPromises();
  expect(relaunchedApp.instrument.getState().status).toBe('unavailable');
  expect(app.modules.storage.getJson('instrument').stateBlob).toBe('c3RhdGU=');
});

test('a crash does not switch to a live input', () => {
  bridge.events.instrumentCrash.emit();
  expect(app.instrument.getState().status).toBe('crashed');
  expect(app.getSettings().inputSource).toBe('instrument');
});

test('choosing a crashed instrument again restores its saved state', async () => {
  await app.instrument.getState().saveInstrumentState();
  bridge.events.instrumentCrash.emit();
  await app.instrument.getState().chooseInstrument(PIANO);
  expect(bridge.loadInstrument).toHaveBeenLastCalledWith('piano', 'c3RhdGU=');
});

test('one instrument is never given the state of another', async () => {
  await app.instrument.getState().chooseInstrument(ORGAN);
  expect(bridge.loadInstrument).toHaveBeenLastCalledWith('organ', null);
});

test('state that arrives after removal does not bring the instrument back', async () => {
  const saving = app.instrument.getState().saveInstrumentState();
  app.instrument.getState().removeInstrument();
  await saving;
  expect(app.modules.storage.getJson('instrument')).toBeNull();
});

test.each([
  ['interface', 'interface'],
  ['builtin', 'instrument'],
])('with a %s input connected, removal leaves the input at "%s"', (kind, expected) => {
  bridge.events.routeChange.emit({...app.audio.getState().route, inputs: [{kind}]});
  app.instrument.getState().removeInstrument();
  expect(app.getSettings().inputSource).toBe(expected);
});

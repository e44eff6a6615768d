import {act, fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_PARAM_VALUES} from '@/config/effects';
import {createFakeAppModules} from '../fakes/modules';
import {tiltForward, UPRIGHT} from '../support/gestures';
import {emitRoute} from './emitRoute';
import {pressElements} from './pressElements';
import {renderApp} from './renderApp';

async function submitPresetName(name) {
  fireEvent.changeText(screen.getByTestId('dialog-input'), name);
  await pressElements('dialog-confirm');
}

beforeEach(() => jest.useFakeTimers());

describe('readouts', () => {
  test('show the smoothed value that the engine reports', async () => {
    const {audio} = await renderApp();

    const values = {...DEFAULT_PARAM_VALUES, 'tremolo.rateHz': 7.25};
    act(() => audio.events.level.emit({input: 0, output: 0, values}));

    expect(screen.getByTestId('readout-y-value')).toHaveTextContent('7.25');
  });

  test('follow gestures while the engine reports nothing', async () => {
    const {motion} = await renderApp();
    await pressElements('mode-motion');

    act(() => motion.replayGravity(UPRIGHT, 1000));
    act(() => motion.replayGravity(tiltForward(50), 200));

    expect(screen.getByTestId('readout-y-value')).toHaveTextContent('20.0');
  });
});

describe('a hidden Perform tab', () => {
  test('stops listening to levels', async () => {
    const {audio} = await renderApp();
    expect(audio.events.level.countListeners()).toBeGreaterThan(0);

    await pressElements('tab-midi');

    expect(audio.events.level.countListeners()).toBe(0);
  });

  test('lets the screen sleep', async () => {
    const {system} = await renderApp();

    await pressElements('tab-midi');

    expect(system.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });
});

describe('banners', () => {
  test.each([
    ['noInput', {activeInputId: null}],
    ['speakerMuted', {howlGuard: 'speaker'}],
    ['fallbackMuted', {isFallback: true, howlGuard: 'fallback'}],
    ['fallback', {isFallback: true}],
    ['interrupted', {engineState: 'interrupted', howlGuard: 'speaker'}],
    ['failed', {engineState: 'failed', activeInputId: null}],
  ])('show only %s for the route %j', async (notice, changes) => {
    const {audio} = await renderApp();

    emitRoute(audio, changes);

    expect(screen.getByTestId(/^banner-[a-zA-Z]+$/).props.testID).toBe(`banner-${notice}`);
  });

  test('report no missing input while the engine starts', async () => {
    await renderApp();

    expect(screen.queryByTestId(/^banner-/)).toBeNull();
  });

  test('offer to override the howl guard', async () => {
    const {audio} = await renderApp();
    emitRoute(audio, {howlGuard: 'speaker'});

    fireEvent.press(screen.getByRole('button', {name: 'Listen anyway'}));

    expect(audio.overrideHowlGuard).toHaveBeenCalledTimes(1);
  });
});

describe('saving a preset', () => {
  test('stores the sound as it was at the tap', async () => {
    const {motion, storage} = await renderApp();
    await pressElements('mode-motion');
    act(() => motion.replayGravity(UPRIGHT, 1000));
    act(() => motion.replayGravity(tiltForward(50), 100));

    await pressElements('save-preset');
    act(() => motion.replayGravity(UPRIGHT, 100));
    await submitPresetName('Fast');

    expect(storage.getJson('presets')).toMatchObject([{name: 'Fast', params: {rateHz: 20}}]);
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['あ'.repeat(41), 'Use 40 characters or fewer.'],
  ])('rejects the name "%s" beside the field', async (name, expectedError) => {
    await renderApp();
    await pressElements('save-preset');

    await submitPresetName(name);

    expect(screen.getByTestId('dialog-error')).toHaveTextContent(expectedError);
  });

  test('keeps the typed name through a rotation', async () => {
    await renderApp();
    await pressElements('save-preset');
    fireEvent.changeText(screen.getByTestId('dialog-input'), 'Lead');

    fireEvent(screen.getByTestId('ui-root'), 'layout', {
      nativeEvent: {layout: {width: 667, height: 375}},
    });
    await pressElements('dialog-confirm');

    expect(screen.getByTestId('preset-name')).toHaveTextContent('Lead');
  });

  test('marks the preset as edited after a change', async () => {
    await renderApp();
    await pressElements('save-preset');
    await submitPresetName('Lead');
    expect(screen.queryByText('Edited')).toBeNull();

    await pressElements('effect-phaser');

    expect(screen.getByText('Edited')).toBeOnTheScreen();
  });
});

test('gestures still reach the engine after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const {audio, motion, system} = await renderApp();
  await pressElements('mode-motion');
  act(() => motion.replayGravity(UPRIGHT, 1000));

  system.getAppVersion = () => {
    throw new Error('Render failure');
  };
  await pressElements('tab-settings');
  act(() => motion.replayGravity(tiltForward(50), 100));

  expect(screen.getByTestId('render-error')).toBeOnTheScreen();
  expect(audio.state.params['tremolo.rateHz']).toBe(20);
  consoleError.mockRestore();
});

test('Motion is disabled with a note when there is no sensor', async () => {
  const modules = createFakeAppModules();
  modules.motion.getAvailability.mockReturnValue('unavailable');

  await renderApp(modules);

  expect(screen.getByRole('button', {name: 'Motion'})).toBeDisabled();
  expect(screen.getByText(/No motion sensor/)).toBeOnTheScreen();
});

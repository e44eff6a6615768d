import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeAppModules} from '../fakes/modules';
import {emitRoute} from './emitRoute';
import {pressElements} from './pressElements';
import {renderApp} from './renderApp';

jest.useFakeTimers();

const SYNTH = {componentId: 'synth', name: 'Synth', manufacturer: 'Maker', version: '2.1.0'};

async function chooseSynth(modules) {
  modules.audio.listInstruments.mockResolvedValue([SYNTH]);
  await renderApp(modules);
  await pressElements('tab-sources', 'input-instrument');
  expect(screen.getByText('Maker · Version 2.1.0')).toBeOnTheScreen();
  await pressElements('instrument-option');
  fireEvent(screen.getByTestId('instrument-list-sheet'), 'accessibilityEscape');
}

test('the slot names an instrument that is still loading', async () => {
  const modules = createFakeAppModules();
  modules.audio.loadInstrument.mockReturnValue(new Promise(() => {}));

  await chooseSynth(modules);

  expect(screen.getByTestId('instrument-loading')).toHaveTextContent(/Synth/);
  expect(screen.queryByText('Show instrument UI')).toBeNull();
});

test('the sheet says when the instrument has no panel', async () => {
  const modules = createFakeAppModules();
  modules.audio.showInstrumentUI.mockResolvedValue(false);
  await chooseSynth(modules);

  await pressElements('show-instrument-ui');

  expect(screen.getByText('This instrument has no panel')).toBeOnTheScreen();
});

test('a buffer size other than the requested one is shown with a note', async () => {
  const {audio} = await renderApp();
  await pressElements('tab-sources');

  emitRoute(audio, {sampleRate: 44100, bufferFrames: 470});

  expect(screen.getByTestId('bufferFrames-128')).toBeSelected();
  expect(screen.getByTestId('granted-buffer')).toHaveTextContent('470 frames');
  expect(screen.getByText('The system chose another size.')).toBeOnTheScreen();
});

test('the list says when no instrument is installed', async () => {
  await renderApp();

  await pressElements('tab-sources', 'choose-instrument');

  expect(screen.getByText('No AUv3 instruments installed')).toBeOnTheScreen();
});

test('a crash closes the open instrument panel', async () => {
  const modules = createFakeAppModules();
  await chooseSynth(modules);
  await pressElements('show-instrument-ui');

  act(() => modules.audio.events.instrumentCrash.emit());

  expect(screen.queryByTestId('instrument-panel-sheet')).toBeNull();
  expect(screen.getByTestId('instrument-crashed')).toBeOnTheScreen();
});

test('edits in an open instrument panel are saved every 10 s', async () => {
  const modules = createFakeAppModules();
  await chooseSynth(modules);
  await pressElements('show-instrument-ui');
  modules.audio.getInstrumentState.mockResolvedValue('ZWRpdGVk');

  await act(() => jest.advanceTimersByTimeAsync(10_000));
  act(() => modules.audio.events.instrumentCrash.emit());
  await pressElements('instrument-crashed-action');

  expect(modules.audio.loadInstrument).toHaveBeenLastCalledWith('synth', 'ZWRpdGVk');
});

describe('tapping the microphone while it is in use', () => {
  async function tapMicrophone(routeChanges) {
    const {audio} = await renderApp();
    emitRoute(audio, routeChanges);
    audio.setInputSource.mockClear();
    await pressElements('tab-sources', 'input-builtin');
    return audio;
  }

  test('changes nothing outside a fallback', async () => {
    const audio = await tapMicrophone({isFallback: false});

    expect(screen.queryByTestId('dialog')).toBeNull();
    expect(audio.setInputSource).not.toHaveBeenCalled();
  });

  test.each([
    ['dialog-cancel', []],
    ['dialog-confirm', ['builtin']],
  ])('asks during a fallback, and %s selects %j', async (answer, expectedInputIds) => {
    const audio = await tapMicrophone({isFallback: true, howlGuard: 'fallback'});

    await pressElements(answer);

    expect(audio.setInputSource.mock.calls.flat()).toEqual(expectedInputIds);
  });
});

import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, StyleSheet} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {createExtension} from '@/extension/createExtension';
import {createFakeExtensionModules} from '../fakes/modules';

const DEFAULT_SIZE = {width: 720, height: 400};

function resizePanel(layout) {
  fireEvent(screen.getByTestId('ui-root'), 'layout', {nativeEvent: {layout}});
}

function renderPanel(modules = createFakeExtensionModules()) {
  const instance = modules.host.addInstance('first');
  const Extension = createExtension(modules);
  render(<Extension instanceId="first" />);
  resizePanel(DEFAULT_SIZE);
  fireEvent(screen.getByTestId('motion-controls'), 'layout', {
    nativeEvent: {layout: {width: 290, height: 270}},
  });
  return {...modules, instance};
}

function savePreset(name) {
  fireEvent.press(screen.getByTestId('save-preset'));
  fireEvent.changeText(screen.getByTestId('dialog-input'), name);
  fireEvent.press(screen.getByTestId('dialog-confirm'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a surface is empty until its instance is listed', () => {
  const modules = createFakeExtensionModules();
  const Extension = createExtension(modules);
  render(<Extension instanceId="late" />);
  expect(screen.toJSON()).toBeNull();

  act(() => {
    modules.host.addInstance('late');
  });

  expect(screen.getByTestId('ui-root')).toBeOnTheScreen();
});

test('a surface that outlives its instance is empty', () => {
  const {host} = renderPanel();

  act(() => host.removeInstance('first'));

  expect(screen.toJSON()).toBeNull();
});

test('opening the panel and its pages writes nothing that a host could record or save', () => {
  const {instance, storage} = renderPanel();

  for (const testId of ['open-mappings', 'panel-back', 'open-presets', 'panel-back']) {
    fireEvent.press(screen.getByTestId(testId));
  }

  for (const method of ['setEffect', 'setBypass', 'setParam', 'setParamTouched', 'setPanelState']) {
    expect(instance[method]).not.toHaveBeenCalled();
  }
  expect(storage.writeCount).toBe(0);
});

test('Camera is disabled with the reason', () => {
  renderPanel();

  expect(screen.getByTestId('mode-camera')).toBeDisabled();
  expect(screen.getByText('Host apps don’t let plug-ins use the camera.')).toBeOnTheScreen();
});

test('Motion is disabled with the reason when the sensor delivers nothing', () => {
  const {motion} = renderPanel();
  fireEvent.press(screen.getByTestId('mode-motion'));

  act(() => motion.events.availabilityChange.emit('unavailable'));

  expect(screen.getByTestId('mode-motion')).toBeDisabled();
  expect(screen.getByText('No motion sensor')).toBeOnTheScreen();
});

test("the panel takes the app's new language when it appears", () => {
  const {instance, storage} = renderPanel();
  storage.set('settings', JSON.stringify({language: 'ja'}));

  act(() => instance.events.panelAppear.emit());

  expect(screen.getByText('トレモロ')).toBeOnTheScreen();
});

test('opening the list rereads the presets', () => {
  const {storage} = renderPanel();
  savePreset('Deleted in the app');
  storage.set('presets', '[]');

  fireEvent.press(screen.getByTestId('open-presets'));

  expect(screen.getByText('No presets yet')).toBeOnTheScreen();
});

test('a drag that the system cancels still releases the parameter to the host', () => {
  const {instance} = renderPanel();
  fireEvent.press(screen.getByTestId('open-mappings'));
  fireEvent(screen.getByTestId('mapping-grid'), 'layout', {nativeEvent: {layout: DEFAULT_SIZE}});

  act(() =>
    fireGestureHandler(getByGestureTestId('slider-tremolo.depth'), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      {state: State.CANCELLED},
    ]),
  );

  expect(instance.setParamTouched.mock.calls).toEqual([
    ['tremolo.depth', true],
    ['tremolo.depth', false],
  ]);
});

test('no text scales, because the font scale is 0 in an extension', () => {
  renderPanel();
  resizePanel({width: 1180, height: 760});
  fireEvent.press(screen.getByTestId('save-preset'));

  const texts = [
    ...screen.getAllByText(/./, {includeHiddenElements: true}),
    screen.getByTestId('dialog-input'),
  ];

  expect(new Set(texts.map(text => text.props.allowFontScaling))).toEqual(new Set([false]));
});

test('the name dialog is at the top of the panel, which a keyboard covers last', () => {
  renderPanel();

  fireEvent.press(screen.getByTestId('save-preset'));

  const {contentContainerStyle} = screen.getByTestId('dialog').findByType(ScrollView).props;
  expect(StyleSheet.flatten(contentContainerStyle).justifyContent).toBe('flex-start');
});

test('a typed preset name survives the host resizing the panel', () => {
  const {storage} = renderPanel();
  fireEvent.press(screen.getByTestId('save-preset'));
  fireEvent.changeText(screen.getByTestId('dialog-input'), 'Wah lead');

  resizePanel({width: 320, height: 180});
  fireEvent.press(screen.getByTestId('dialog-confirm'));

  expect(storage.getJson('presets')).toMatchObject([{name: 'Wah lead'}]);
});

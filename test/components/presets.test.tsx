import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {pressElements} from './pressElements';
import {renderApp} from './renderApp';

jest.useFakeTimers();

async function renderListWithPreset(name) {
  const modules = await renderApp();
  await pressElements('save-preset');
  fireEvent.changeText(screen.getByTestId('dialog-input'), name);
  await pressElements('dialog-confirm', 'tab-presets');
  return modules;
}

function performAccessibilityAction(actionName) {
  fireEvent(screen.getByTestId('preset-load'), 'accessibilityAction', {nativeEvent: {actionName}});
}

test('VoiceOver can delete a preset through the actions of its row', async () => {
  await renderListWithPreset('Wah lead');

  performAccessibilityAction('delete');
  await pressElements('dialog-confirm');

  expect(screen.getByText('No presets yet — save one from Perform')).toBeOnTheScreen();
});

test('a cancelled deletion keeps the preset', async () => {
  await renderListWithPreset('Wah lead');
  performAccessibilityAction('delete');
  expect(screen.getByText('Delete “Wah lead”?')).toBeOnTheScreen();

  await pressElements('dialog-cancel');

  expect(screen.getByTestId('preset-row-name')).toHaveTextContent('Wah lead');
});

test('selecting the tab shows what the plug-in has written', async () => {
  const {storage} = await renderListWithPreset('Wah lead');
  await pressElements('tab-perform');
  storage.set('presets', storage.get('presets').replace('Wah lead', 'From a host'));

  await pressElements('tab-presets');

  expect(screen.getByTestId('preset-row-name')).toHaveTextContent('From a host');
});

test('renaming focuses the field by command, which selects the old name on iOS', async () => {
  await renderListWithPreset('Wah lead');
  const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

  performAccessibilityAction('rename');

  expect(focusInput).toHaveBeenCalledTimes(1);
});

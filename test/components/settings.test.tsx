import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeAppModules} from '../fakes/modules';
import {pressElements} from './pressElements';
import {renderApp} from './renderApp';

jest.useFakeTimers();

test('the guide link says when the publisher has set no address', async () => {
  const {system} = await renderApp({...createFakeAppModules(), guideUrl: null});
  await pressElements('tab-settings');

  await pressElements('usage-guide');

  expect(screen.getByText('No guide address is set in this version.')).toBeOnTheScreen();
  expect(system.openUrl).not.toHaveBeenCalled();
});

test('the camera runs only while the hand range sheet is open', async () => {
  const {handPose} = await renderApp();
  await pressElements('tab-settings');
  expect(handPose.start).not.toHaveBeenCalled();

  await pressElements('hand-range');
  expect(handPose.start).toHaveBeenCalledWith('front');
  expect(handPose.stop).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('hand-range-sheet'), 'accessibilityEscape');
  expect(handPose.stop).toHaveBeenCalled();
});

test('the hand range widens to full and resets', async () => {
  await renderApp();

  await pressElements('tab-settings', 'hand-range', 'hand-range-full');
  expect(screen.getByTestId('hand-range-sheet')).toHaveTextContent(/0–100%/);

  await pressElements('hand-range-reset');
  expect(screen.getByTestId('hand-range-sheet')).toHaveTextContent(/10–50%/);
});

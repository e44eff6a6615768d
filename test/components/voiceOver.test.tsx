import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {pressElements} from './pressElements';
import {renderApp} from './renderApp';

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

function getFocusedHeadings() {
  act(() => jest.advanceTimersByTime(20));
  return jest
    .mocked(AccessibilityInfo.sendAccessibilityEvent)
    .mock.calls.map(([heading]) => heading.props.children);
}

test('a choice is a selected button, which VoiceOver reads in its own language', async () => {
  await renderApp();

  await pressElements('effect-phaser');

  expect(screen.getByRole('button', {name: 'Phaser'})).toBeSelected();
  expect(screen.getByRole('button', {name: 'Tremolo'})).not.toBeSelected();
});

test("a slider's actions are named in the app's language", async () => {
  await renderApp();

  await pressElements('tab-settings', 'language-ja');

  expect(screen.getByTestId('slider-smoothingMs')).toHaveProp('accessibilityActions', [
    {name: 'increment', label: '上げる'},
    {name: 'decrement', label: '下げる'},
  ]);
});

test('focus moves to the heading of a sheet once it has slid in', async () => {
  await renderApp();
  await pressElements('readout-y');
  expect(getFocusedHeadings()).toEqual([]);

  fireEvent(screen.getByTestId('sheet-close'), 'change', 0);

  expect(getFocusedHeadings()).toEqual(['Tremolo']);
});

describe('a dialog over a sheet', () => {
  async function renderReplaceDialog() {
    const {audio} = await renderApp();
    await pressElements('readout-y');
    for (const key of ['tremolo.rateHz', 'tremolo.depth']) {
      await pressElements(`learn-${key}`);
      act(() => audio.events.midi.emit({deviceId: 'controller', channel: 1, cc: 21, value: 0}));
    }
  }

  test('takes the focus', async () => {
    await renderReplaceDialog();

    expect(getFocusedHeadings()).toEqual(['Replace the mapping?']);
  });

  test('hides the sheet and the tabs', async () => {
    await renderReplaceDialog();

    const testIds = screen.getAllByRole('button').map(button => button.props.testID);

    expect(testIds).toEqual(['dialog-cancel', 'dialog-confirm']);
  });
});

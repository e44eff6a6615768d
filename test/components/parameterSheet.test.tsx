import {act, fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {createFakeAppModules} from '../fakes/modules';
import {renderApp} from './renderApp';

const KNOB = {deviceId: 'controller', channel: 1, cc: 21};

async function renderSheet(options?) {
  const modules = await renderApp(createFakeAppModules(), options);
  await act(async () => fireEvent.press(screen.getByTestId('readout-y')));
  return modules;
}

function turnKnob(audio, value) {
  act(() => audio.events.midi.emit({...KNOB, value}));
}

function learnKnob(audio, key) {
  fireEvent.press(screen.getByTestId(`learn-${key}`));
  turnKnob(audio, 0);
}

beforeEach(() => jest.useFakeTimers());

test('VoiceOver adjusts a slider in steps of 5%', async () => {
  const {audio} = await renderSheet();

  fireEvent(screen.getByRole('adjustable', {name: 'Depth'}), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(audio.state.params['tremolo.depth']).toBeCloseTo(0.65);
});

test('Learn reports a timeout after 10 s', async () => {
  await renderSheet();

  fireEvent.press(screen.getByTestId('learn-tremolo.depth'));
  act(() => jest.advanceTimersByTime(10000));

  expect(screen.getByTestId('midi-row-tremolo.depth')).toHaveTextContent(/Timed out/);
});

test.each([
  ['dialog-confirm', 'tremolo.depth'],
  ['dialog-cancel', 'tremolo.rateHz'],
])(
  'after %s on the replace question, the controller belongs to %s',
  async (answer, expectedKey) => {
    const {audio} = await renderSheet();
    learnKnob(audio, 'tremolo.rateHz');
    learnKnob(audio, 'tremolo.depth');

    fireEvent.press(screen.getByTestId(answer));

    expect(screen.getAllByText('CC 21 · Ch 1')).toHaveLength(1);
    expect(screen.getByTestId(`midi-row-${expectedKey}`)).toHaveTextContent(/CC 21/);
  },
);

test('3,000 MIDI messages between two level reports render nothing', async () => {
  const onRender = jest.fn();
  const wrapper = ({children}) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
  const {audio} = await renderSheet({wrapper});
  learnKnob(audio, 'tremolo.depth');
  onRender.mockClear();

  for (let index = 0; index < 3000; index++) {
    turnKnob(audio, index % 128);
  }

  expect(audio.state.params['tremolo.depth']).toBeCloseTo((2999 % 128) / 127);
  expect(onRender).not.toHaveBeenCalled();
});

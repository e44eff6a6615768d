import {act, fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {createFakeAppModules} from '../fakes/modules';
import {renderApp} from './renderApp';

jest.useFakeTimers();

test('a stream of MIDI messages renders nothing once activity is shown', async () => {
  const onRender = jest.fn();
  const wrapper = ({children}) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
  const {audio} = await renderApp(createFakeAppModules(), {wrapper});
  const emitActivity = eventCount => {
    for (let index = 0; index < eventCount; index++) {
      act(() => {
        audio.events.midiActivity.emit();
        jest.advanceTimersByTime(50);
      });
    }
  };
  fireEvent.press(screen.getByTestId('tab-midi'));
  emitActivity(5);
  onRender.mockClear();

  emitActivity(100);

  expect(screen.getByText('Receiving')).toBeOnTheScreen();
  expect(onRender).not.toHaveBeenCalled();
});

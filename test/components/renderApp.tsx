import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {configureReanimatedLogger, ReanimatedLogLevel} from 'react-native-reanimated';
import {createApp} from '../../App';
import {createFakeAppModules} from '../fakes/modules';

// The bottom sheet library passes web-only dependency lists, and each one logs a warning.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

/** Renders the whole app on scripted modules, at the size of a small phone. */
export async function renderApp(modules = createFakeAppModules(), renderOptions = {}) {
  const App = createApp(modules);
  render(<App />, renderOptions);
  fireEvent(screen.getByTestId('ui-root'), 'layout', {
    nativeEvent: {layout: {width: 375, height: 667}},
  });
  await act(async () => {});
  return modules;
}

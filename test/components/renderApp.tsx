import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createApp} from '../../App';
import {createFakeAppModules} from '../fakes/modules';

/** Renders the whole app on scripted modules, at the size of a small phone. */
export async function renderApp(modules = createFakeAppModules()) {
  const App = createApp(modules);
  render(<App />);
  fireEvent(screen.getByTestId('ui-root'), 'layout', {
    nativeEvent: {layout: {width: 375, height: 667}},
  });
  await act(async () => {});
  return modules;
}

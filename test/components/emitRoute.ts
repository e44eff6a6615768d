import {act} from '@testing-library/react-native';

const RUNNING_ROUTE = {
  engineState: 'running',
  inputs: [],
  activeInputId: 'builtin',
  isFallback: false,
  howlGuard: null,
  sampleRate: 48000,
  bufferFrames: 128,
};

export function emitRoute(audio, changes) {
  act(() => audio.events.routeChange.emit({...RUNNING_ROUTE, ...changes}));
}

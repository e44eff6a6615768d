import {createStore, type StoreApi} from 'zustand/vanilla';

const SAMPLE_RATE = 48000;
const VOLUME_SMOOTHING_SECONDS = 0.02;

export interface AudioOutputState {
  isRunning: boolean;
  /** 0 to 1. */
  volume: number;
}

/** The computer's loudspeakers. */
export interface AudioOutput {
  context: AudioContext;
  /** The node to play into. */
  node: AudioNode;
  state: StoreApi<AudioOutputState>;
  /** Browsers require the first call to come from a click. */
  start(): Promise<void>;
  setVolume(volume: number): void;
}

export function createAudioOutput(): AudioOutput {
  const context = new AudioContext({sampleRate: SAMPLE_RATE, latencyHint: 'interactive'});
  // A browser that permits autoplay on this origin would otherwise play the riff on page load.
  context.suspend();
  const node = new GainNode(context);
  node.connect(context.destination);
  const state = createStore<AudioOutputState>(() => ({isRunning: false, volume: 1}));
  context.onstatechange = () => state.setState({isRunning: context.state === 'running'});

  return {
    context,
    node,
    state,
    start: () => context.resume(),
    setVolume(volume) {
      state.setState({volume});
      node.gain.setTargetAtTime(volume ** 2, context.currentTime, VOLUME_SMOOTHING_SECONDS);
    },
  };
}

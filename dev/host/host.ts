import {createStore, type StoreApi} from 'zustand/vanilla';
import {createAudioOutput, type AudioOutput} from '../audio/audioOutput';
import {createSignalPlayer, type SignalPlayer} from '../audio/signalPlayer';
import {createFaultStore, type FaultStore} from '../faults';
import {createRigMotion, type RigMotion} from '../motion/motion';
import unitWasmUrl from '../wasm/unit/unit.wasm?url';
import {createTrack, type Track, type TrackSettings} from './track';
import processorUrl from './worklet/trackProcessor?worker&url';

export interface HostState {
  tracks: Track[];
  isPlaying: boolean;
}

/** A small multitrack host. Every track hears the rig's signal. */
export interface Host {
  faults: FaultStore;
  motion: RigMotion;
  signal: SignalPlayer;
  output: AudioOutput;
  state: StoreApi<HostState>;
  addTrack(settings: Partial<TrackSettings>): Promise<Track>;
  removeTrack(track: Track): void;
  removeAllTracks(): void;
  /** Runs the automation from the start of the loop. The signal plays either way. */
  setPlaying(isPlaying: boolean): void;
}

export async function createHost(): Promise<Host> {
  const faults = createFaultStore();
  const output = createAudioOutput();
  const {context} = output;
  const signal = createSignalPlayer(context);
  const [wasmModule] = await Promise.all([
    WebAssembly.compileStreaming(fetch(unitWasmUrl)),
    context.audioWorklet.addModule(processorUrl),
  ]);
  const mixer = new GainNode(context);
  mixer.connect(output.node);
  const state = createStore<HostState>(() => ({tracks: [], isPlaying: false}));
  let lastTrackNumber = 0;

  function setTracks(tracks: Track[]): void {
    // The tracks carry the same signal, so their amplitudes add.
    mixer.gain.value = 1 / Math.max(tracks.length, 1);
    state.setState({tracks});
  }

  function removeTrack(track: Track): void {
    setTracks(state.getState().tracks.filter(other => other !== track));
    signal.node.disconnect(track.node);
    track.dispose();
  }

  return {
    faults,
    motion: createRigMotion(faults, () => 'portrait'),
    signal,
    output,
    state,
    async addTrack(settings) {
      const track = await createTrack(context, wasmModule, ++lastTrackNumber);
      track.updateSettings(settings);
      track.renderer.setPlaying(state.getState().isPlaying);
      signal.node.connect(track.node).connect(mixer);
      setTracks([...state.getState().tracks, track]);
      return track;
    },
    removeTrack,
    removeAllTracks() {
      state.getState().tracks.forEach(removeTrack);
      lastTrackNumber = 0;
    },
    setPlaying(isPlaying) {
      state.setState({isPlaying});
      state.getState().tracks.forEach(track => track.renderer.setPlaying(isPlaying));
    },
  };
}

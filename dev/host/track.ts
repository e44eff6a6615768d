import {wrap, type Remote} from 'comlink';
import {nanoid} from 'nanoid';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Size} from '@/hooks/useMeasuredSize';
import type {NativeInstanceState} from '../../libs/teyura-extension/src/NativeTeyuraExtension';
import type {AutomationMode, Lanes} from './lanes';
import {TRACK_PROCESSOR_NAME, type TrackReport} from './worklet/protocol';
import type {TrackRenderer} from './worklet/TrackRenderer';

/** What the host keeps about a track, besides the unit's own state. */
export interface TrackSettings {
  isBypassed: boolean;
  automationMode: AutomationMode;
  lanes: Lanes;
  isPanelOpen: boolean;
  panelSize: Size;
}

export interface TrackState extends TrackSettings {
  /** null while the transport is stopped. */
  positionSeconds: number | null;
}

/** A track with one instance of the plug-in. */
export interface Track {
  number: number;
  instanceId: string;
  node: AudioNode;
  renderer: Remote<TrackRenderer>;
  state: StoreApi<TrackState>;
  /** `changes.lanes` replaces only the lanes that it names. */
  updateSettings(changes: Partial<TrackSettings>): void;
  /** `savedState` may be damaged: the unit decides what it can use. */
  restoreUnit(savedState: unknown): Promise<void>;
  /** The unit's state at its creation or its last restore, which is when the panel reads it. */
  getRestoredState(): NativeInstanceState;
  takeReport(): Promise<TrackReport>;
  dispose(): void;
}

const DEFAULT_SETTINGS: TrackSettings = {
  isBypassed: false,
  automationMode: 'read',
  lanes: {},
  isPanelOpen: false,
  panelSize: {width: 720, height: 400},
};

export async function createTrack(
  context: AudioContext,
  wasmModule: WebAssembly.Module,
  number: number,
): Promise<Track> {
  const node = new AudioWorkletNode(context, TRACK_PROCESSOR_NAME, {
    channelCount: 2,
    channelCountMode: 'explicit',
    outputChannelCount: [2],
    processorOptions: {wasmModule},
  });
  const renderer = wrap<TrackRenderer>(node.port);
  const state = createStore<TrackState>(() => ({...DEFAULT_SETTINGS, positionSeconds: null}));
  let restoredState = await renderer.unit.getInstanceState();

  function mergeLanes(changedLanes: Lanes): void {
    if (Object.keys(changedLanes).length > 0) {
      state.setState(({lanes}) => ({lanes: {...lanes, ...changedLanes}}));
    }
  }

  return {
    number,
    instanceId: nanoid(),
    node,
    renderer,
    state,
    updateSettings({lanes = {}, ...changes}) {
      state.setState(changes);
      mergeLanes(lanes);
      renderer.updateLanes(lanes);
      renderer.setAutomationMode(state.getState().automationMode);
      renderer.unit.setHostBypass(state.getState().isBypassed);
    },
    async restoreUnit(savedState) {
      renderer.unit.restoreState(savedState);
      restoredState = await renderer.unit.getInstanceState();
    },
    getRestoredState: () => restoredState,
    async takeReport() {
      const report = await renderer.takeReport();
      mergeLanes(report.recordedLanes);
      state.setState({positionSeconds: report.positionSeconds});
      return report;
    },
    dispose() {
      node.disconnect();
      renderer.dispose();
    },
  };
}

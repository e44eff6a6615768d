import type {AudioCapture} from '../audio/captureProtocol';
import {createRecorder} from '../audio/recorder';
import type {ScriptInterface} from '../scriptInterface';
import type {SavedUnitState} from '../wasm/unit/WasmAudioUnit';
import {bounceTrack} from './bounce';
import type {Host} from './host';
import type {Track, TrackSettings, TrackState} from './track';

/** `window.host`. Tracks are numbered from 1, as on the page. */
export interface HostScriptInterface extends Pick<
  ScriptInterface,
  'gravity' | 'playTone' | 'setFaults'
> {
  /** Resolves with the track's number. Its panel is closed. */
  addTrack(): Promise<number>;
  getTrack(trackNumber: number): TrackState;
  updateTrack(trackNumber: number, changes: Partial<TrackSettings>): void;
  saveUnit(trackNumber: number): Promise<SavedUnitState>;
  restoreUnit(trackNumber: number, savedState: unknown): Promise<void>;
  setPlaying(isPlaying: boolean): void;
  /** Calls `onStart` once the first block has been recorded. */
  captureTrack(
    trackNumber: number,
    durationSeconds: number,
    onStart?: () => void,
  ): Promise<AudioCapture>;
  /** Resolves with the checksum of the samples. */
  bounceTrack(trackNumber: number, onProgress?: (fraction: number) => void): Promise<string>;
}

declare global {
  interface Window {
    host: HostScriptInterface;
  }
}

export function createHostScriptInterface(host: Host): HostScriptInterface {
  function findTrack(trackNumber: number): Track {
    const track = host.state.getState().tracks.find(({number}) => number === trackNumber);
    if (!track) {
      throw new RangeError(`No track has trackNumber ${trackNumber}.`);
    }
    return track;
  }

  return {
    gravity: gravity => host.motion.setInput({source: 'script', gravity}),
    playTone: host.signal.playTone,
    setFaults: faults => host.faults.setState(faults),
    addTrack: async () => (await host.addTrack({})).number,
    getTrack: trackNumber => findTrack(trackNumber).state.getState(),
    updateTrack: (trackNumber, changes) => findTrack(trackNumber).updateSettings(changes),
    saveUnit: trackNumber => findTrack(trackNumber).renderer.unit.saveState(),
    restoreUnit: (trackNumber, savedState) => findTrack(trackNumber).restoreUnit(savedState),
    setPlaying: host.setPlaying,
    async captureTrack(trackNumber, durationSeconds, onStart) {
      const recorder = await createRecorder(host.signal.node, findTrack(trackNumber).node);
      await recorder.startCapture();
      onStart?.();
      return recorder.finishCapture(durationSeconds);
    },
    bounceTrack: async (trackNumber, onProgress) =>
      (await bounceTrack(findTrack(trackNumber), onProgress)).checksum,
  };
}

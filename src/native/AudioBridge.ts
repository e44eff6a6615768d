import type {AudioRoute, BufferFrames, InstrumentInfo} from '@/types/audio';
import type {Subscribe} from '@/types/events';
import type {ControlChange, MidiController, MidiSource} from '@/types/midi';
import type {EffectEngine} from './EffectEngine';

/** Every setter may be called before `start`, and its value survives each restart of the engine. */
export interface AudioSessionBridge {
  /**
   * Starts the engine with the current microphone permission. Calling it again applies a changed
   * permission, or retries after an interruption or a failure; otherwise it changes nothing.
   */
  start(): void;
  setBufferFrames(frames: BufferFrames): void;
  setInputGain(gainDb: number): void;
  /** `inputId` is an `AudioInput.id`, or one of the `*_INPUT_ID` constants. */
  setInputSource(inputId: string): void;
  /** Off mutes the live input after its meter, and never the instrument. */
  setMonitoring(enabled: boolean): void;
  /** Unmutes the live input until the input or the output next changes. */
  overrideHowlGuard(): void;
  /** Fires with the whole route whenever any part of it changes. */
  onRouteChange: Subscribe<AudioRoute>;
  onInterruption: Subscribe<'began' | 'ended'>;
}

export interface InstrumentBridge {
  listInstruments(): Promise<InstrumentInfo[]>;
  /** Empties the slot, then loads. Rejects, with the slot empty, when the load is refused. */
  loadInstrument(componentId: string, stateBlob?: string | null): Promise<void>;
  unloadInstrument(): void;
  /** Resolves with base64, or with null when the slot is empty or the instrument has no state. */
  getInstrumentState(): Promise<string | null>;
  /** Prepares the view that `InstrumentPanel` shows. Resolves false if the instrument has none. */
  showInstrumentUI(): Promise<boolean>;
  /** The slot is already empty when this fires. */
  onInstrumentCrash: Subscribe;
}

export interface MidiBridge {
  /** Opens the MIDI client and emits `onDevices`. */
  startMidi(): void;
  /** A source is ignored until it is enabled. Disabling it releases the notes that it holds. */
  setMidiDeviceEnabled(deviceId: string, enabled: boolean): void;
  /** `channel` is 1 to 16, or null for omni. */
  setInstrumentChannel(channel: number | null): void;
  /** These controllers are withheld from the instrument. */
  setLearnedControllers(controllers: MidiController[]): void;
  showBluetoothMidiPairing(doneLabel: string): void;
  /** Every control change from an enabled source, learned or not. */
  onMidi: Subscribe<ControlChange>;
  /** Any channel message from an enabled source, at most 20 times a second. */
  onMidiActivity: Subscribe;
  /** The connected sources. The network session is always listed, so that it can be enabled. */
  onDevices: Subscribe<MidiSource[]>;
}

export interface AudioBridge
  extends EffectEngine, AudioSessionBridge, InstrumentBridge, MidiBridge {}

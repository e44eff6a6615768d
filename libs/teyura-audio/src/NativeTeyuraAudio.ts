import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

export type NativeLevels = {
  input: number;
  output: number;
  /** The effect parameters in address order. */
  values: number[];
};

export type NativeInstrumentInfo = {
  componentId: string;
  name: string;
  manufacturer: string;
  version: string;
};

export type NativeMidiSource = {
  id: string;
  name: string;
  /** The bundle id of the source's CoreMIDI driver; empty for a virtual source. */
  driverOwner: string;
};

export type NativeMidiController = {
  /** Absent to match any source. */
  sourceId?: string;
  channel: number;
  cc: number;
};

export type NativeControlChange = {
  deviceId: string;
  channel: number;
  cc: number;
  value: number;
};

export interface Spec extends TurboModule {
  /** Always returns true: only a method with a result runs synchronously, outside every queue. */
  setParameter(address: number, value: number, smoothingMs: number): boolean;
  readonly onLevel: CodegenTypes.EventEmitter<NativeLevels>;

  start(): void;
  setBufferFrames(frames: number): void;
  setInputSource(inputId: string): void;
  setMonitoring(enabled: boolean): void;
  overrideHowlGuard(): void;
  /** The JSON of an `AudioRoute`, from the serialiser that the rig also runs. */
  readonly onRouteChange: CodegenTypes.EventEmitter<string>;
  /** True when an interruption begins, false when it ends. */
  readonly onInterruption: CodegenTypes.EventEmitter<boolean>;

  listInstruments(): Promise<NativeInstrumentInfo[]>;
  /** An empty `stateBlob` keeps the instrument's default state. */
  loadInstrument(componentId: string, stateBlob: string): Promise<void>;
  unloadInstrument(): void;
  getInstrumentState(): Promise<string | null>;
  prepareInstrumentPanel(): Promise<boolean>;
  readonly onInstrumentCrash: CodegenTypes.EventEmitter<void>;

  startMidi(): void;
  setMidiSourceEnabled(sourceId: string, enabled: boolean): void;
  /** `channel` is 1 to 16, or 0 for omni. */
  setInstrumentChannel(channel: number): void;
  setLearnedControllers(controllers: NativeMidiController[]): void;
  showBluetoothMidiPairing(doneLabel: string): void;
  readonly onControlChange: CodegenTypes.EventEmitter<NativeControlChange>;
  readonly onMidiActivity: CodegenTypes.EventEmitter<void>;
  readonly onMidiSources: CodegenTypes.EventEmitter<NativeMidiSource[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TeyuraAudio');

import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

/** Engine values by their key in the parameter table, including `effect` and `bypass`. */
export type NativeValues = {[key: string]: number};

export type NativeInstanceState = {
  values: NativeValues;
  /** Empty until the panel stores something. */
  panelJson: string;
  /** How many times the host has restored this instance. */
  restoreCount: number;
};

export type NativeHostChange = {instanceId: string; values: NativeValues};

export type NativeStateRestore = {instanceId: string; restoreCount: number};

export type NativeLevels = {
  input: number;
  output: number;
  /** The 17 smoothed effect parameters in address order. */
  values: number[];
};

export type NativeLevelEvent = {instanceId: string; levels: NativeLevels};

export type NativePoint = {x: number; y: number};

/** A write to a removed instance is ignored, and a read of one returns null. */
export interface Spec extends TurboModule {
  /** No event is emitted before this call. */
  startEvents(): void;
  /** Oldest first. */
  getInstanceIds(): string[];
  /** Includes the effect of every earlier write. */
  getInstanceState(instanceId: string): NativeInstanceState | null;
  getAutomationAgeMs(instanceId: string, address: number): number | null;
  getPreferredLanguages(): string[];
  /** The interface's top left corner, in the coordinates of the screen held in portrait. */
  getInterfaceOrigin(): NativePoint;

  setPanelValue(instanceId: string, address: number, value: number, smoothingMs: number): void;
  setSliderTouched(instanceId: string, address: number, touched: boolean): void;
  /** These two are dropped unless `restoreCount` is the instance's current one. */
  setGestureValue(
    instanceId: string,
    address: number,
    value: number,
    smoothingMs: number,
    restoreCount: number,
  ): void;
  setPanelJson(instanceId: string, json: string, restoreCount: number): void;

  /** Carries every id. Fires once after `startEvents`, and then on each change. */
  readonly onInstancesChange: CodegenTypes.EventEmitter<string[]>;
  readonly onHostChange: CodegenTypes.EventEmitter<NativeHostChange>;
  readonly onStateRestore: CodegenTypes.EventEmitter<NativeStateRestore>;
  /** Carries the instance's id. */
  readonly onPanelAppear: CodegenTypes.EventEmitter<string>;
  readonly onLevel: CodegenTypes.EventEmitter<NativeLevelEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TeyuraExtension');

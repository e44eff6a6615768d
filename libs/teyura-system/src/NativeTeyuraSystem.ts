import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Empty if Info.plist has no string for `key`. */
  getInfoString(key: string): string;
  getPreferredLanguages(): string[];
  /** The name of a `UIInterfaceOrientation`; `portrait` while it is unknown. */
  getInterfaceOrientation(): string;
  /** `kind` is `camera` or `microphone`. Returns `undetermined`, `granted` or `denied`. */
  getPermission(kind: string): string;
  requestPermission(kind: string): Promise<boolean>;
  isOnline(): Promise<boolean>;
  setKeepAwake(enabled: boolean): void;
  setRotationLocked(locked: boolean): void;
  /** Returns the identifier to pass to `endBackgroundTask`. */
  beginBackgroundTask(): number;
  /** Ignores a `taskId` that has expired. */
  endBackgroundTask(taskId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TeyuraSystem');

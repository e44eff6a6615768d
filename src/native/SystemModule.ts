import type {Subscribe} from '@/types/events';
import type {InterfaceOrientation} from '@/types/gesture';

export type PermissionKind = 'microphone' | 'camera';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface SystemModule {
  getAppVersion(): string;
  /** BCP 47 tags, most preferred first. */
  getPreferredLanguages(): string[];
  getInterfaceOrientation(): InterfaceOrientation;
  getPermission(kind: PermissionKind): PermissionStatus;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): void;
  /** Reads the network path's status without sending anything. */
  isOnline(): Promise<boolean>;
  openUrl(url: string): Promise<void>;
  setKeepAwake(enabled: boolean): void;
  /** Holds the interface in its current orientation. */
  setRotationLocked(locked: boolean): void;
  /** Starts `task` synchronously, and delays the app's suspension until it settles. */
  runBackgroundTask(task: () => Promise<void>): Promise<void>;
  onAppStateChange: Subscribe<'active' | 'inactive'>;
}

import type {BufferFrames} from './audio';
import type {HandRange, TiltCenter} from './gesture';

export const LANGUAGE_SETTINGS = ['system', 'ja', 'en'] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];
export type Language = Exclude<LanguageSetting, 'system'>;

export const CAMERA_POSITIONS = ['front', 'back'] as const;
export type CameraPosition = (typeof CAMERA_POSITIONS)[number];

export interface AppSettings {
  language: LanguageSetting;
  camera: CameraPosition;
  smoothingMs: number;
  confidenceMin: number;
  handRange: HandRange;
  /** null until the player calibrates. */
  tiltCenter: TiltCenter | null;
  deadZoneDeg: number;
  bufferFrames: BufferFrames;
  inputSource: string;
  /** Decibels. */
  inputGain: number;
  monitoring: boolean;
  /** 1 to 16, or null for omni. */
  instrumentChannel: number | null;
  lastPresetId: string | null;
}

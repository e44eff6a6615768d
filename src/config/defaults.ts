import {AUTOMATIC_INPUT_ID} from '@/types/audio';
import type {ParamKey} from '@/types/effects';
import type {GestureMapping} from '@/types/gesture';
import type {AppSettings} from '@/types/settings';
import type {Sound} from '@/types/sound';
import {DEFAULT_PARAM_VALUES, PARAMS_BY_KEY} from './effects';
import {AXES_BY_MODE, GESTURE_MODES, getGestureMappingId} from './gestureAxes';

interface DefaultMappingRow {
  key: ParamKey;
  axis: 'x' | 'y';
  min: number;
  max: number;
}

const DEFAULT_MAPPING_ROWS: DefaultMappingRow[] = [
  {key: 'tremolo.rateHz', axis: 'y', min: 1.25, max: 20},
  {key: 'tremolo.depth', axis: 'x', min: 0, max: 1},
  {key: 'flanger.rateHz', axis: 'y', min: 0.05, max: 10},
  {key: 'flanger.feedback', axis: 'x', min: 0, max: 0.85},
  {key: 'phaser.rateHz', axis: 'y', min: 0.05, max: 10},
  {key: 'phaser.feedback', axis: 'x', min: 0, max: 0.8},
  {key: 'ringmod.carrierHz', axis: 'y', min: 110, max: 1760},
  {key: 'ringmod.mix', axis: 'x', min: 0, max: 1},
  {key: 'autowah.cutoffHz', axis: 'y', min: 320, max: 2000},
  {key: 'autowah.resonanceQ', axis: 'x', min: 2, max: 8},
];

export const DEFAULT_GESTURE_MAPPINGS: GestureMapping[] = DEFAULT_MAPPING_ROWS.flatMap(row =>
  GESTURE_MODES.map(mode => ({
    id: getGestureMappingId(row.key, mode),
    effect: PARAMS_BY_KEY[row.key].effect,
    param: PARAMS_BY_KEY[row.key].name,
    source: AXES_BY_MODE[mode][row.axis],
    min: row.min,
    max: row.max,
    invert: false,
  })),
);

export const DEFAULT_SOUND: Sound = {
  effect: 'tremolo',
  bypass: false,
  values: DEFAULT_PARAM_VALUES,
  gestureMappings: DEFAULT_GESTURE_MAPPINGS,
  // The first launch must not show a camera prompt that the player did not ask for.
  controlMode: 'off',
};

export const DEFAULT_SETTINGS: AppSettings = {
  language: 'system',
  camera: 'front',
  smoothingMs: 80,
  confidenceMin: 0.6,
  // Real open hands measure 0.58 to 0.83 on the openness scale, so its top is out of reach.
  handRange: {closed: 0.1, open: 0.5},
  tiltCenter: null,
  deadZoneDeg: 2,
  bufferFrames: 128,
  inputSource: AUTOMATIC_INPUT_ID,
  inputGain: 0,
  monitoring: true,
  instrumentChannel: null,
  lastPresetId: null,
};

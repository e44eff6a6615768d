/**
 * The single source of parameter addresses, ranges and defaults. `npm run dsp:build` generates the
 * C++ table from it. Hosts store addresses in their projects, so an address never changes.
 */

export type ParameterUnit =
  'hertz' | 'milliseconds' | 'ratio' | 'qFactor' | 'decibels' | 'boolean' | 'choice';

export interface ParameterRow {
  readonly key: string;
  readonly address: number;
  /** The name in a host's automation list. */
  readonly hostName: string;
  readonly unit: ParameterUnit;
  readonly min: number;
  readonly max: number;
  readonly defaultValue: number;
  /** Present when `unit` is `choice`. The parameter's value is an index into this list. */
  readonly choices?: readonly (string | number)[];
}

export const EFFECT_TYPES = ['tremolo', 'flanger', 'phaser', 'ringmod', 'autowah'] as const;

// prettier-ignore
export const GLOBAL_PARAMETER_ROWS = [
  {key: 'effect',     address: 0, hostName: 'Effect',      unit: 'choice',   min: 0,   max: 4,  defaultValue: 0, choices: EFFECT_TYPES},
  {key: 'bypass',     address: 1, hostName: 'Bypass',      unit: 'boolean',  min: 0,   max: 1,  defaultValue: 0},
  {key: 'hostBypass', address: 2, hostName: 'Host Bypass', unit: 'boolean',  min: 0,   max: 1,  defaultValue: 0},
  {key: 'inputGain',  address: 3, hostName: 'Input Gain',  unit: 'decibels', min: -24, max: 24, defaultValue: 0},
] as const satisfies readonly ParameterRow[];

// prettier-ignore
export const EFFECT_PARAMETER_ROWS = [
  {key: 'tremolo.rateHz',      address: 100, hostName: 'Rate',        unit: 'hertz',        min: 0.1,   max: 20,   defaultValue: 5},
  {key: 'tremolo.depth',       address: 101, hostName: 'Depth',       unit: 'ratio',        min: 0,     max: 1,    defaultValue: 0.6},
  {key: 'tremolo.shape',       address: 102, hostName: 'Shape',       unit: 'choice',       min: 0,     max: 1,    defaultValue: 0, choices: ['sine', 'square']},
  {key: 'flanger.rateHz',      address: 200, hostName: 'Rate',        unit: 'hertz',        min: 0.05,  max: 10,   defaultValue: 0.7},
  {key: 'flanger.depthMs',     address: 201, hostName: 'Depth',       unit: 'milliseconds', min: 0,     max: 10,   defaultValue: 2},
  {key: 'flanger.feedback',    address: 202, hostName: 'Feedback',    unit: 'ratio',        min: -0.95, max: 0.95, defaultValue: 0.5},
  {key: 'flanger.mix',         address: 203, hostName: 'Mix',         unit: 'ratio',        min: 0,     max: 1,    defaultValue: 0.5},
  {key: 'phaser.rateHz',       address: 300, hostName: 'Rate',        unit: 'hertz',        min: 0.05,  max: 10,   defaultValue: 0.7},
  {key: 'phaser.stages',       address: 301, hostName: 'Stages',      unit: 'choice',       min: 0,     max: 3,    defaultValue: 1, choices: [2, 4, 6, 8]},
  {key: 'phaser.feedback',     address: 302, hostName: 'Feedback',    unit: 'ratio',        min: 0,     max: 0.95, defaultValue: 0.4},
  {key: 'phaser.mix',          address: 303, hostName: 'Mix',         unit: 'ratio',        min: 0,     max: 1,    defaultValue: 0.5},
  {key: 'ringmod.carrierHz',   address: 400, hostName: 'Carrier',     unit: 'hertz',        min: 20,    max: 4000, defaultValue: 440},
  {key: 'ringmod.mix',         address: 401, hostName: 'Mix',         unit: 'ratio',        min: 0,     max: 1,    defaultValue: 0.5},
  {key: 'autowah.cutoffHz',    address: 500, hostName: 'Cutoff',      unit: 'hertz',        min: 200,   max: 5000, defaultValue: 800},
  {key: 'autowah.resonanceQ',  address: 501, hostName: 'Resonance',   unit: 'qFactor',      min: 0.5,   max: 15,   defaultValue: 5},
  {key: 'autowah.sensitivity', address: 502, hostName: 'Sensitivity', unit: 'ratio',        min: 0,     max: 1,    defaultValue: 0.3},
  {key: 'autowah.mix',         address: 503, hostName: 'Mix',         unit: 'ratio',        min: 0,     max: 1,    defaultValue: 1},
] as const satisfies readonly ParameterRow[];

export const [EFFECT_ROW, BYPASS_ROW, , INPUT_GAIN_ROW] = GLOBAL_PARAMETER_ROWS;

/** Every parameter of the engine, in address order. */
export const PARAMETER_ROWS = [...GLOBAL_PARAMETER_ROWS, ...EFFECT_PARAMETER_ROWS];

export const EFFECT_PROCESSOR_NAME = 'teyura-effect';

/** The effect node's inputs. Nothing is connected to `silence`. */
export const INPUT_INDICES = {
  silence: 0,
  instrument: 1,
  microphone: 2,
  interfaceChannels: [3, 4],
} as const;

export const INPUT_COUNT = 5;

/** One message selects and mutes the input, so that a guarded microphone is never heard. */
export interface EffectRouting {
  inputIndex: number;
  isInputMuted: boolean;
}

export type EffectCommand =
  | {type: 'set'; address: number; value: number; smoothingMs: number}
  /** A null `routing` stops the engine. */
  | {type: 'route'; routing: EffectRouting | null};

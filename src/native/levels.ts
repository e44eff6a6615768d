import {mapParams} from '@/config/effects';
import type {Levels} from '@/types/audio';

/** Native code reports the 17 live values as an array in address order. */
export function convertLevels(levels: {
  input: number;
  output: number;
  values: readonly number[];
}): Levels {
  return {
    input: levels.input,
    output: levels.output,
    values: mapParams((_param, index) => levels.values[index]),
  };
}

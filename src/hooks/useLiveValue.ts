import {useState} from 'react';
import type {ParamKey} from '@/types/effects';
import {useLevels} from './useLevels';
import {useCoreStores} from './useStores';

/**
 * The smoothed value that is heard, or the value that the engine was last given while it is idle.
 * The caller renders at the rate of the meters, however fast the value is set, so use it in a leaf
 * component whose React key is `key`.
 */
export function useLiveValue(key: ParamKey): number {
  const {getLiveValue} = useCoreStores().sound.getState();
  const [value, setValue] = useState(() => getLiveValue(key));
  useLevels(levels => setValue(levels ? levels.values[key] : getLiveValue(key)));
  return value;
}

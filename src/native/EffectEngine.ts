import type {Levels} from '@/types/audio';
import type {EffectType, ParamKey} from '@/types/effects';
import type {Subscribe} from '@/types/events';

/** One running effect chain: the app's own, or a plug-in instance in a host. */
export interface EffectEngine {
  setEffect(effect: EffectType): void;
  /** `value` is in the parameter's unit, or the index of a choice. `smoothingMs` defaults to 0. */
  setParam(key: ParamKey, value: number, smoothingMs?: number): void;
  setBypass(bypass: boolean): void;
  /** Fires about 30 times a second while the engine renders and a view can show the result. */
  onLevel: Subscribe<Levels>;
}

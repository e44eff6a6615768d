import type {EffectType, ParamKey, ParamValues} from '@/types/effects';
import type {Subscribe} from '@/types/events';
import type {InterfaceOrientation} from '@/types/gesture';
import type {EffectEngine} from './EffectEngine';

/** The 19 parameters that a host sees. */
export interface HostParameters {
  effect: EffectType;
  bypass: boolean;
  values: ParamValues;
}

export interface HostParameterChange {
  effect?: EffectType;
  bypass?: boolean;
  values: Partial<ParamValues>;
}

/**
 * One Audio Unit in a host. The unit owns the sound and the saved state, and works without
 * JavaScript. The host can record every write made here. Calls on a removed instance are ignored.
 */
export interface PluginInstance extends EffectEngine {
  readonly id: string;
  getParameters(): HostParameters;
  /** The JSON last given to `setPanelState` or restored by the host; null for a new instance. */
  getPanelState(): string | null;
  /** The unit saves `json` in the host's project without parsing it. */
  setPanelState(json: string): void;
  /** Brackets a slider drag, so that the host records it as one touch. */
  setParamTouched(key: ParamKey, touched: boolean): void;
  /**
   * A write from the tilt sensor. The host records the smoothed value, and the unit ignores the
   * write while it renders offline.
   */
  setGestureParam(key: ParamKey, value: number, smoothingMs: number): void;
  /** Time since the host last changed `key`, excluding echoes of our writes. Infinity if never. */
  getAutomationAgeMs(key: ParamKey): number;
  /** Changes that the host made, coalesced. Fires with the panel closed too. */
  onHostChange: Subscribe<HostParameterChange>;
  /** The host replaced the parameters and the panel state, from a project or its own preset. */
  onStateRestore: Subscribe;
  onPanelAppear: Subscribe;
}

/** The extension process, which runs every instance in one JavaScript runtime. */
export interface PluginHost {
  listInstances(): PluginInstance[];
  /** Fires after an instance is added or removed. */
  onInstancesChange: Subscribe;
  /** BCP 47 tags, most preferred first. */
  getPreferredLanguages(): string[];
  /** Of the panel last on screen, or `portrait` if none has been. */
  getInterfaceOrientation(): InterfaceOrientation;
}

import {createStore, type StoreApi} from 'zustand/vanilla';
import {PARAM_DEFINITIONS, PARAMS_BY_EFFECT, PARAMS_BY_KEY} from '@/config/effects';
import {MODE_BY_SOURCE, type GestureMode} from '@/config/gestureAxes';
import {EFFECT_TYPES} from '@/config/parameterTable';
import type {EffectEngine} from '@/native/EffectEngine';
import type {HostParameterChange} from '@/native/PluginHost';
import {createLiveParameters, type HostAutomation} from '@/services/audio/liveParameters';
import {constrainValue} from '@/services/audio/parameterScale';
import {assignGestureSource, findGestureMapping} from '@/services/gesture/gestureMappings';
import {
  extractPresetContent,
  getPresetValue,
  matchesPresetContent,
  mergePresetContent,
} from '@/services/presets/presetContent';
import type {EffectType, ParamKey} from '@/types/effects';
import {
  CONTROL_MODES,
  type AxisValues,
  type ControlMode,
  type GestureMapping,
  type GestureSource,
} from '@/types/gesture';
import type {PresetContent, Sound} from '@/types/sound';
import type {SettingsStore} from './settingsStore';

export type GestureMappingChanges = Partial<Pick<GestureMapping, 'min' | 'max' | 'invert'>>;

export interface SoundState {
  sound: Sound;
  isHeld: boolean;
  setEffect(effect: EffectType): void;
  stepEffect(step: 1 | -1): void;
  setBypass(bypass: boolean): void;
  setControlMode(mode: ControlMode): void;
  /** Ignored in mode `off`, which has no gesture to hold. */
  setHeld(isHeld: boolean): void;
  /** From touch or MIDI: sets the base value, and suspends gesture control of `key` for 2 s. */
  setValue(key: ParamKey, value: number): void;
  setParamTouched(key: ParamKey, touched: boolean): void;
  /** The value that the engine was last given, by any control. */
  getLiveValue(key: ParamKey): number;
  setGestureSource(key: ParamKey, source: GestureSource): void;
  updateGestureMapping(key: ParamKey, mode: GestureMode, changes: GestureMappingChanges): void;
  /** Sends a gesture to the engine. It changes no state, so nothing renders and nothing is stored. */
  applyAxes(axes: AxisValues): void;
  /** What is sounding now, with the values that gestures have made. */
  capturePreset(): PresetContent;
  applyPreset(content: PresetContent): void;
  /** Makes the gesture-driven values of a just-saved preset the base values, inaudibly. */
  rebaseOnPreset(content: PresetContent): void;
  matchesPreset(content: PresetContent): boolean;
  /** Follows changes that a plug-in's host has already applied to the engine. */
  recordHostChange(change: HostParameterChange): void;
  recordHostRestore(sound: Sound, isHeld: boolean): void;
}

export type SoundStore = StoreApi<SoundState>;

export interface SoundStoreOptions {
  initialSound: Sound;
  engine: EffectEngine;
  /** null in the app. */
  host: HostAutomation | null;
  settings: SettingsStore;
}

function isGestureDriven(sound: Sound, key: ParamKey): boolean {
  return findGestureMapping(sound.gestureMappings, key, sound.controlMode) !== undefined;
}

export function createSoundStore(options: SoundStoreOptions): SoundStore {
  const {initialSound, engine, host, settings} = options;
  const live = createLiveParameters(initialSound.values, engine, host);
  // Hosts do not let an extension use the camera.
  const modes = CONTROL_MODES.filter(mode => !host || mode !== 'camera');

  function restrictMode<Value extends {controlMode: ControlMode}>(value: Value): Value {
    return modes.includes(value.controlMode) ? value : {...value, controlMode: 'off'};
  }

  return createStore<SoundState>((set, get) => {
    function publishSound(sound: Sound, isHeld: boolean): void {
      set({sound, isHeld: isHeld && sound.controlMode !== 'off'});
    }

    function updateSound(changes: Partial<Sound>): void {
      publishSound({...get().sound, ...changes}, get().isHeld);
    }

    /** For changes of mode or mappings: a parameter that loses its gesture returns to its base. */
    function updateGestureControl(changes: Partial<Sound>): void {
      const sound = restrictMode({...get().sound, ...changes});
      for (const {key} of PARAM_DEFINITIONS) {
        if (!isGestureDriven(sound, key)) {
          live.restoreValue(key, sound.values[key]);
        }
      }
      publishSound(sound, get().isHeld);
    }

    return {
      sound: restrictMode(initialSound),
      isHeld: false,
      setEffect(effect) {
        engine.setEffect(effect);
        updateSound({effect});
      },
      stepEffect(step) {
        const index = EFFECT_TYPES.indexOf(get().sound.effect) + step + EFFECT_TYPES.length;
        get().setEffect(EFFECT_TYPES[index % EFFECT_TYPES.length]);
      },
      setBypass(bypass) {
        engine.setBypass(bypass);
        updateSound({bypass});
      },
      setControlMode: controlMode => updateGestureControl({controlMode}),
      setHeld: isHeld => publishSound(get().sound, isHeld),
      setValue(key, value) {
        if (Number.isFinite(value)) {
          const constrainedValue = constrainValue(PARAMS_BY_KEY[key], value);
          live.setManualValue(key, constrainedValue);
          updateSound({values: {...get().sound.values, [key]: constrainedValue}});
        }
      },
      setParamTouched: live.setTouched,
      getLiveValue: key => live.getValues()[key],
      setGestureSource(key, source) {
        const mappings = get().sound.gestureMappings;
        updateGestureControl({gestureMappings: assignGestureSource(mappings, key, source, modes)});
      },
      updateGestureMapping(key, mode, changes) {
        const mappings = get().sound.gestureMappings;
        const edited = findGestureMapping(mappings, key, mode);
        updateSound({
          gestureMappings: mappings.map(item => (item === edited ? {...item, ...changes} : item)),
        });
      },
      applyAxes(axes) {
        const {sound, isHeld} = get();
        if (isHeld) {
          return;
        }
        const {smoothingMs} = settings.getState().settings;
        for (const mapping of sound.gestureMappings) {
          const {effect, source} = mapping;
          const isActive = effect === sound.effect && MODE_BY_SOURCE[source] === sound.controlMode;
          const axisValue = isActive && source !== 'none' ? axes[source] : undefined;
          if (axisValue !== undefined) {
            live.applyGesture(mapping, axisValue, smoothingMs);
          }
        }
      },
      capturePreset: () => extractPresetContent({...get().sound, values: live.getValues()}),
      applyPreset(content) {
        const sound = mergePresetContent(get().sound, content);
        // Values go first, so that the incoming effect fades in with them already set.
        for (const {key} of PARAMS_BY_EFFECT[sound.effect]) {
          live.restoreValue(key, sound.values[key]);
        }
        engine.setEffect(sound.effect);
        live.clearPriority();
        updateGestureControl(sound);
      },
      rebaseOnPreset(content) {
        const {sound} = get();
        const values = {...sound.values};
        for (const param of PARAMS_BY_EFFECT[content.effect]) {
          if (isGestureDriven(sound, param.key)) {
            values[param.key] = getPresetValue(content, param);
          }
        }
        updateSound({values});
      },
      matchesPreset: content => matchesPresetContent(get().sound, restrictMode(content)),
      recordHostChange({effect, bypass, values}) {
        const {sound} = get();
        live.recordHostValues(values);
        updateSound({
          effect: effect ?? sound.effect,
          bypass: bypass ?? sound.bypass,
          values: {...sound.values, ...values},
        });
      },
      recordHostRestore(sound, isHeld) {
        live.recordHostValues(sound.values);
        publishSound(restrictMode(sound), isHeld);
      },
    };
  });
}

/** Calls `listener` with the control mode now, and again after each change of it. */
export function observeControlMode(store: SoundStore, listener: (mode: ControlMode) => void): void {
  listener(store.getState().sound.controlMode);
  store.subscribe((state, previous) => {
    if (state.sound.controlMode !== previous.sound.controlMode) {
      listener(state.sound.controlMode);
    }
  });
}

import {PARAMS_BY_KEY} from '@/config/effects';
import {BYPASS_ROW, EFFECT_ROW, EFFECT_TYPES} from '@/config/parameterTable';
import type {HostParameterChange, PluginInstance} from '@/native/PluginHost';
import {createEventSource} from '@/services/eventSource';
import type {Levels} from '@/types/audio';
import {convertParameters} from './conversions';
import type {NativeInstanceState, Spec} from './NativeTeyuraExtension';

/** An instance, and the functions that deliver its native events to it. */
export interface PluginInstanceAdapter {
  instance: PluginInstance;
  emitHostChange(change: HostParameterChange): void;
  emitStateRestore(restoreCount: number): void;
  emitPanelAppear(): void;
  emitLevel(levels: Levels): void;
}

export function createPluginInstanceAdapter(
  nativeModule: Spec,
  id: string,
  initialState: NativeInstanceState,
): PluginInstanceAdapter {
  const hostChange = createEventSource<HostParameterChange>();
  const stateRestore = createEventSource();
  const panelAppear = createEventSource();
  const level = createEventSource<Levels>();
  let lastState = initialState;
  // Advances only when listeners are told, so that the unit drops what they wrote before that.
  let announcedRestoreCount = initialState.restoreCount;

  function readState(): NativeInstanceState {
    lastState = nativeModule.getInstanceState(id) ?? lastState;
    return lastState;
  }

  const instance: PluginInstance = {
    id,
    getParameters: () => convertParameters(readState().values),
    getPanelState: () => readState().panelJson || null,
    getAutomationAgeMs: key =>
      nativeModule.getAutomationAgeMs(id, PARAMS_BY_KEY[key].address) ?? Infinity,
    setPanelState: json => nativeModule.setPanelJson(id, json, announcedRestoreCount),
    setEffect: effect =>
      nativeModule.setPanelValue(id, EFFECT_ROW.address, EFFECT_TYPES.indexOf(effect), 0),
    setBypass: bypass => nativeModule.setPanelValue(id, BYPASS_ROW.address, Number(bypass), 0),
    setParam: (key, value, smoothingMs = 0) =>
      nativeModule.setPanelValue(id, PARAMS_BY_KEY[key].address, value, smoothingMs),
    setParamTouched: (key, touched) =>
      nativeModule.setSliderTouched(id, PARAMS_BY_KEY[key].address, touched),
    setGestureParam(key, value, smoothingMs) {
      const {address} = PARAMS_BY_KEY[key];
      nativeModule.setGestureValue(id, address, value, smoothingMs, announcedRestoreCount);
    },
    onHostChange: hostChange.subscribe,
    onStateRestore: stateRestore.subscribe,
    onPanelAppear: panelAppear.subscribe,
    onLevel: level.subscribe,
  };

  return {
    instance,
    emitHostChange: hostChange.emit,
    emitPanelAppear: panelAppear.emit,
    emitLevel: level.emit,
    emitStateRestore(restoreCount) {
      if (restoreCount > announcedRestoreCount) {
        announcedRestoreCount = restoreCount;
        stateRestore.emit();
      }
    },
  };
}

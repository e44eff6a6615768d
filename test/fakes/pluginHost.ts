import {DEFAULT_PARAM_VALUES} from '@/config/effects';
import {createEventSource} from '@/services/eventSource';
import {createFakeEngine} from './audioBridge';

function createFakeInstance(id, panelState) {
  const engine = createFakeEngine();
  const state = Object.assign(engine.state, {
    effect: 'tremolo',
    bypass: false,
    params: {...DEFAULT_PARAM_VALUES},
    panelState,
  });
  const automationTimes = {};
  const events = {
    ...engine.events,
    hostChange: createEventSource(),
    stateRestore: createEventSource(),
    panelAppear: createEventSource(),
  };
  return {
    ...engine,
    id,
    events,
    getParameters: () => ({effect: state.effect, bypass: state.bypass, values: {...state.params}}),
    getPanelState: () => state.panelState,
    setPanelState: jest.fn(json => (state.panelState = json)),
    setParamTouched: jest.fn(),
    setGestureParam: jest.fn((key, value) => (state.params[key] = value)),
    getAutomationAgeMs: key => performance.now() - (automationTimes[key] ?? -Infinity),
    onHostChange: events.hostChange.subscribe,
    onStateRestore: events.stateRestore.subscribe,
    onPanelAppear: events.panelAppear.subscribe,
    automateParam(key, value) {
      state.params[key] = value;
      automationTimes[key] = performance.now();
      events.hostChange.emit({values: {[key]: value}});
    },
  };
}

export function createFakePluginHost() {
  const instances = new Map();
  const instancesChange = createEventSource();
  return {
    listInstances: () => [...instances.values()],
    onInstancesChange: instancesChange.subscribe,
    getPreferredLanguages: () => ['en-US'],
    getInterfaceOrientation: () => 'portrait',
    addInstance(id, panelState = null) {
      const instance = createFakeInstance(id, panelState);
      instances.set(id, instance);
      instancesChange.emit();
      return instance;
    },
    removeInstance(id) {
      instances.delete(id);
      instancesChange.emit();
    },
  };
}

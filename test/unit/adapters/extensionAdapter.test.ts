import EventEmitter from 'eventemitter3';
import {createPluginHostAdapter} from '../../../libs/teyura-extension/src/pluginHostAdapter';
import {DEFAULT_PARAM_VALUES, mapParams, PARAM_DEFINITIONS} from '@/config/effects';

const EVENT_NAMES = [
  'onInstancesChange',
  'onHostChange',
  'onStateRestore',
  'onPanelAppear',
  'onLevel',
];

const NEW_STATE = {
  values: {effect: 0, bypass: 0, ...mapParams(param => Math.fround(param.defaultValue))},
  panelJson: '',
  restoreCount: 0,
};

function createFixture(statesById = {first: NEW_STATE, second: NEW_STATE}) {
  const events = new EventEmitter();
  const nativeModule = {
    startEvents: jest.fn(() => events.eventNames()),
    getInstanceIds: () => Object.keys(statesById),
    getInstanceState: id => statesById[id] ?? null,
    getAutomationAgeMs: jest.fn(() => null),
    getPreferredLanguages: () => ['ja-JP', 'en-US'],
    getInterfaceOrigin: jest.fn(),
    setPanelValue: jest.fn(),
    setSliderTouched: jest.fn(),
    setGestureValue: jest.fn(),
    setPanelJson: jest.fn(),
  };
  for (const name of EVENT_NAMES) {
    nativeModule[name] = listener => events.on(name, listener);
  }
  const host = createPluginHostAdapter(nativeModule);
  const [first, second] = host.listInstances();
  return {events, nativeModule, statesById, host, first, second};
}

function addListener(subscribe) {
  const listener = jest.fn();
  subscribe(listener);
  return listener;
}

describe('the process', () => {
  test('starts events only after subscribing to all of them', () => {
    expect(createFixture().nativeModule.startEvents).toHaveReturnedWith(EVENT_NAMES);
  });

  test('announces an added instance and keeps the existing objects', () => {
    const {events, statesById, host, first} = createFixture();
    const listener = addListener(host.onInstancesChange);

    statesById.third = NEW_STATE;
    events.emit('onInstancesChange', ['first', 'second', 'third']);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(host.listInstances().map(({id}) => id)).toEqual(['first', 'second', 'third']);
    expect(host.listInstances()[0]).toBe(first);
  });

  test('announces nothing when the instances are the same', () => {
    const {events, host} = createFixture();
    const instances = host.listInstances();
    const listener = addListener(host.onInstancesChange);

    events.emit('onInstancesChange', ['first', 'second']);

    expect(listener).not.toHaveBeenCalled();
    expect(host.listInstances()).toBe(instances);
  });

  test('skips an instance that was removed before its event arrived', () => {
    const {events, host, first, second} = createFixture();
    events.emit('onInstancesChange', ['first', 'second', 'scanned']);
    expect(host.listInstances()).toEqual([first, second]);
  });

  test('drops a removed instance and its listeners', () => {
    const {events, host, first, second} = createFixture();
    const listener = addListener(first.onPanelAppear);

    events.emit('onInstancesChange', ['second']);
    events.emit('onPanelAppear', 'first');

    expect(host.listInstances()).toEqual([second]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the preferred languages', () => {
    expect(createFixture().host.getPreferredLanguages()).toEqual(['ja-JP', 'en-US']);
  });

  test.each([
    [{x: 0, y: 0}, 'portrait'],
    [{x: 0, y: 1180}, 'landscapeLeft'],
    [{x: 820, y: 0}, 'landscapeRight'],
    [{x: 820, y: 1180}, 'portraitUpsideDown'],
  ])('reads an interface origin of %j as %s', (origin, expected) => {
    const {nativeModule, host} = createFixture();
    nativeModule.getInterfaceOrigin.mockReturnValue(origin);
    expect(host.getInterfaceOrientation()).toBe(expected);
  });
});

describe('an instance', () => {
  test('reads 32-bit values back as the decimals that were set', () => {
    const expected = {effect: 'tremolo', bypass: false, values: DEFAULT_PARAM_VALUES};
    expect(createFixture().first.getParameters()).toEqual(expected);
  });

  test('does not round a 32-bit value to a different one', () => {
    const cutoffHz = Math.fround(1234.5678);
    const values = {...NEW_STATE.values, 'autowah.cutoffHz': cutoffHz};
    const {first} = createFixture({first: {...NEW_STATE, values}});
    expect(first.getParameters().values['autowah.cutoffHz']).toBe(cutoffHz);
  });

  test('has no panel state until the unit holds one', () => {
    const {statesById, first} = createFixture();
    expect(first.getPanelState()).toBeNull();
    statesById.first = {...NEW_STATE, panelJson: '{}'};
    expect(first.getPanelState()).toBe('{}');
  });

  test('writes by address to its own unit', () => {
    const {nativeModule, second} = createFixture();

    second.setEffect('autowah');
    second.setBypass(true);
    second.setParam('autowah.cutoffHz', 1200);
    second.setParamTouched('autowah.mix', true);

    expect(nativeModule.setPanelValue.mock.calls).toEqual([
      ['second', 0, 4, 0],
      ['second', 1, 1, 0],
      ['second', 500, 1200, 0],
    ]);
    expect(nativeModule.setSliderTouched).toHaveBeenCalledWith('second', 503, true);
  });

  test('asks its unit for the automation age', () => {
    const {nativeModule, first} = createFixture();
    nativeModule.getAutomationAgeMs.mockReturnValue(0);
    expect(first.getAutomationAgeMs('ringmod.mix')).toBe(0);
    expect(nativeModule.getAutomationAgeMs).toHaveBeenCalledWith('first', 401);
  });

  test('can still be read after its unit is removed', () => {
    const {statesById, first} = createFixture();
    delete statesById.first;
    expect(first.getParameters().effect).toBe('tremolo');
    expect(first.getAutomationAgeMs('ringmod.mix')).toBe(Infinity);
  });

  test('receives only its own host changes', () => {
    const {events, first} = createFixture();
    const listener = addListener(first.onHostChange);

    events.emit('onHostChange', {instanceId: 'second', values: {effect: 1}});
    events.emit('onHostChange', {instanceId: 'first', values: {effect: 0, bypass: 0}});
    events.emit('onHostChange', {instanceId: 'first', values: {'ringmod.mix': Math.fround(0.3)}});

    expect(listener.mock.calls).toStrictEqual([
      [{effect: 'tremolo', bypass: false, values: {}}],
      [{values: {'ringmod.mix': 0.3}}],
    ]);
  });

  test('receives levels with the live values by key', () => {
    const {events, first} = createFixture();
    const listener = addListener(first.onLevel);
    const values = PARAM_DEFINITIONS.map(param => param.defaultValue);

    events.emit('onLevel', {instanceId: 'first', levels: {input: 0.5, output: 0.25, values}});

    expect(listener).toHaveBeenCalledWith({input: 0.5, output: 0.25, values: DEFAULT_PARAM_VALUES});
  });

  test('stops calling a listener that has unsubscribed', () => {
    const {events, first} = createFixture();
    const listener = jest.fn();
    const unsubscribe = first.onPanelAppear(listener);

    events.emit('onPanelAppear', 'first');
    unsubscribe();
    events.emit('onPanelAppear', 'first');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('marks its writes with a restore only once its listeners are told of it', () => {
    const {events, nativeModule, statesById, first} = createFixture();
    first.onStateRestore(() => first.setPanelState('{}'));
    statesById.first = {...NEW_STATE, restoreCount: 1};

    first.getParameters();
    first.setGestureParam('tremolo.depth', 1, 80);
    events.emit('onStateRestore', {instanceId: 'first', restoreCount: 1});

    expect(nativeModule.setGestureValue).toHaveBeenCalledWith('first', 101, 1, 80, 0);
    expect(nativeModule.setPanelJson).toHaveBeenCalledWith('first', '{}', 1);
  });

  test('is not told of a restore from before it was listed', () => {
    const {events, first} = createFixture({first: {...NEW_STATE, restoreCount: 1}});
    const listener = addListener(first.onStateRestore);
    events.emit('onStateRestore', {instanceId: 'first', restoreCount: 1});
    expect(listener).not.toHaveBeenCalled();
  });
});

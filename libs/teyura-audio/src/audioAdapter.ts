import type {CodegenTypes} from 'react-native';
import {PARAMS_BY_KEY} from '@/config/effects';
import {BYPASS_ROW, EFFECT_ROW, EFFECT_TYPES, INPUT_GAIN_ROW} from '@/config/parameterTable';
import type {AudioBridge} from '@/native/AudioBridge';
import {convertLevels} from '@/native/levels';
import type {AudioRoute, InstrumentInfo} from '@/types/audio';
import type {Subscribe} from '@/types/events';
import {listMidiSources} from './midiSources';
import type {Spec} from './NativeTeyuraAudio';

const OMNI_CHANNEL = 0;

function mapEvent<NativePayload, Payload>(
  addListener: CodegenTypes.EventEmitter<NativePayload>,
  convertPayload: (payload: NativePayload) => Payload,
): Subscribe<Payload> {
  return listener => {
    // `remove` does not cancel events that are already queued for the JavaScript thread.
    let isSubscribed = true;
    const subscription = addListener(payload => {
      if (isSubscribed) {
        listener(convertPayload(payload));
      }
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  };
}

function forwardEvent<Payload>(
  addListener: CodegenTypes.EventEmitter<Payload>,
): Subscribe<Payload> {
  return mapEvent(addListener, payload => payload);
}

function compareInstruments(first: InstrumentInfo, second: InstrumentInfo): number {
  return (
    first.name.localeCompare(second.name) || first.manufacturer.localeCompare(second.manufacturer)
  );
}

export function createAudioAdapter(native: Spec): AudioBridge {
  function setParameter(row: {address: number}, value: number, smoothingMs = 0): void {
    native.setParameter(row.address, value, smoothingMs);
  }

  return {
    setEffect: effect => setParameter(EFFECT_ROW, EFFECT_TYPES.indexOf(effect)),
    setParam: (key, value, smoothingMs) => setParameter(PARAMS_BY_KEY[key], value, smoothingMs),
    setBypass: bypass => setParameter(BYPASS_ROW, Number(bypass)),
    setInputGain: gainDb => setParameter(INPUT_GAIN_ROW, gainDb),
    onLevel: mapEvent(native.onLevel, convertLevels),

    start: () => native.start(),
    setBufferFrames: frames => native.setBufferFrames(frames),
    setInputSource: inputId => native.setInputSource(inputId),
    setMonitoring: enabled => native.setMonitoring(enabled),
    overrideHowlGuard: () => native.overrideHowlGuard(),
    onRouteChange: mapEvent(native.onRouteChange, (json): AudioRoute => JSON.parse(json)),
    onInterruption: mapEvent(native.onInterruption, isInterrupted =>
      isInterrupted ? 'began' : 'ended',
    ),

    listInstruments: async () => (await native.listInstruments()).sort(compareInstruments),
    loadInstrument: (componentId, stateBlob) => native.loadInstrument(componentId, stateBlob ?? ''),
    unloadInstrument: () => native.unloadInstrument(),
    getInstrumentState: () => native.getInstrumentState(),
    showInstrumentUI: () => native.prepareInstrumentPanel(),
    onInstrumentCrash: forwardEvent(native.onInstrumentCrash),

    startMidi: () => native.startMidi(),
    setMidiDeviceEnabled: (deviceId, enabled) => native.setMidiSourceEnabled(deviceId, enabled),
    setInstrumentChannel: channel => native.setInstrumentChannel(channel ?? OMNI_CHANNEL),
    setLearnedControllers: controllers =>
      native.setLearnedControllers(
        controllers.map(({sourceDeviceId, channel, cc}) => ({
          sourceId: sourceDeviceId ?? undefined,
          channel,
          cc,
        })),
      ),
    showBluetoothMidiPairing: doneLabel => native.showBluetoothMidiPairing(doneLabel),
    onMidi: forwardEvent(native.onControlChange),
    onMidiActivity: forwardEvent(native.onMidiActivity),
    onDevices: mapEvent(native.onMidiSources, listMidiSources),
  };
}

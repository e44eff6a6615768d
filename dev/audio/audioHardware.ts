import type {Faults} from '../faults';
import type {AudioGraph, AudioHardware, InputPort} from '../wasm/session/WasmAudioSession';
import {INPUT_INDICES} from './effectProtocol';
import type {SignalPlayer} from './signalPlayer';

const MICROPHONE_PORT: InputPort = {
  id: 'rig-microphone',
  name: 'iPhone Microphone',
  isBuiltIn: true,
  channelCount: 1,
};

const INTERFACE_PORT: InputPort = {
  id: 'rig-interface',
  name: 'Rig 2×2',
  isBuiltIn: false,
  channelCount: INPUT_INDICES.interfaceChannels.length,
};

/** The interface carries the signal's two channels, and the built-in microphone their mix. */
export function connectInputPorts(signal: AudioNode, effect: AudioNode): void {
  const {context} = signal;
  const splitter = new ChannelSplitterNode(context, {numberOfOutputs: INTERFACE_PORT.channelCount});
  signal.connect(splitter);
  INPUT_INDICES.interfaceChannels.forEach((inputIndex, channelIndex) =>
    splitter.connect(effect, channelIndex, inputIndex),
  );
  const monoMix = new GainNode(context, {channelCount: 1, channelCountMode: 'explicit'});
  signal.connect(monoMix).connect(effect, 0, INPUT_INDICES.microphone);
}

export function describeHardware(faults: Faults, signal: SignalPlayer): AudioHardware {
  // A real microphone can feed back through the computer's loudspeakers. It is therefore presented
  // as the built-in microphone and speaker, which the howl guard covers.
  const isRealMicrophone = signal.state.getState().kind === 'microphone';
  const hasInterface = !faults.interfaceUnplugged && !isRealMicrophone;
  const isSpeaker = faults.builtInSpeaker || isRealMicrophone;
  return {
    inputPorts: hasInterface ? [MICROPHONE_PORT, INTERFACE_PORT] : [MICROPHONE_PORT],
    output: {id: isSpeaker ? 'speaker' : 'headphones', isBuiltIn: isSpeaker},
    sampleRate: signal.node.context.sampleRate,
  };
}

export function getInputIndex({source, portId, channelIndex}: AudioGraph): number {
  if (source !== 'liveInput') {
    return INPUT_INDICES[source];
  }
  return portId === INTERFACE_PORT.id
    ? INPUT_INDICES.interfaceChannels[channelIndex]
    : INPUT_INDICES.microphone;
}

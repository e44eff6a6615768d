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
  const {sampleRate} = signal.node.context;
  if (signal.state.getState().kind === 'microphone') {
    // A real microphone can feed back through the computer's loudspeakers. They are presented as a
    // new built-in output, which engages the howl guard and ends any earlier override of it.
    return {inputPorts: [MICROPHONE_PORT], output: {id: 'computer', isBuiltIn: true}, sampleRate};
  }
  return {
    inputPorts: faults.interfaceUnplugged ? [MICROPHONE_PORT] : [MICROPHONE_PORT, INTERFACE_PORT],
    output: {
      id: faults.builtInSpeaker ? 'speaker' : 'headphones',
      isBuiltIn: faults.builtInSpeaker,
    },
    sampleRate,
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

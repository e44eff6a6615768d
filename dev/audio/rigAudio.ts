import type {AudioBridge} from '@/native/AudioBridge';
import type {FaultStore} from '../faults';
import {createInstrumentSlot, type InstrumentSlot} from '../instrument/instrumentSlot';
import {createSynth, type Synth} from '../instrument/synth';
import {createRigMidi, type RigMidi} from '../midi/midiBridge';
import type {MidiPorts} from '../midi/midiPorts';
import sessionWasmUrl from '../wasm/session/session.wasm?url';
import {connectInputPorts, getInputIndex} from './audioHardware';
import {createAudioOutput, type AudioOutput} from './audioOutput';
import {createRigAudioSession, type RigAudioSession} from './audioSession';
import {createEffectNode, type EffectNode} from './effectNode';
import {INPUT_INDICES} from './effectProtocol';
import {createRecorder, type Recorder} from './recorder';
import {createSignalPlayer, type SignalPlayer} from './signalPlayer';

export interface RigAudio {
  module: AudioBridge;
  signal: SignalPlayer;
  synth: Synth;
  effect: EffectNode;
  output: AudioOutput;
  recorder: Recorder;
  session: RigAudioSession;
  midi: RigMidi;
  instrumentSlot: InstrumentSlot;
}

export async function createRigAudio(faults: FaultStore, ports: MidiPorts): Promise<RigAudio> {
  const output = createAudioOutput();
  const signal = createSignalPlayer(output.context);
  const synth = createSynth(output.context);
  const effect = await createEffectNode(output.context);
  connectInputPorts(signal.node, effect.node);
  synth.node.connect(effect.node, 0, INPUT_INDICES.instrument);
  effect.node.connect(output.node);
  const recorder = await createRecorder(signal.node, effect.node);

  const sessionModule = await WebAssembly.compileStreaming(fetch(sessionWasmUrl));
  const midi = createRigMidi({sessionModule, ports, onInstrumentMessage: synth.handleMessage});
  const session = createRigAudioSession({
    sessionModule,
    faults,
    signal,
    onGraphChange(graph) {
      effect.setRouting(
        graph && {inputIndex: getInputIndex(graph), isInputMuted: graph.isInputMuted},
      );
      midi.setInstrumentRunning(graph?.source === 'instrument');
    },
  });
  const instrumentSlot = createInstrumentSlot({
    synth,
    faults,
    onLoadedChange: session.setInstrumentLoaded,
  });

  const module: AudioBridge = {
    ...effect.engine,
    ...session.bridge,
    ...midi.bridge,
    ...instrumentSlot.bridge,
    setInputGain: effect.setInputGain,
  };
  return {module, signal, synth, effect, output, recorder, session, midi, instrumentSlot};
}

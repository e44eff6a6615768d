import {createStore, type StoreApi} from 'zustand/vanilla';
import {openMediaStream} from '../mediaStream';
import {synthesizeGuitarRiff} from './guitarRiff';

const VOICE_PROCESSING_OFF: MediaTrackConstraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

export interface Tone {
  frequencyHz: number;
  amplitude: number;
}

export type SignalKind = 'riff' | 'tone' | 'file' | 'microphone';

export interface SignalState {
  kind: SignalKind;
  description: string;
  /** Why the last request failed. The previous signal keeps playing. */
  error: string | null;
}

/** Plays one input signal at a time, beginning with the guitar riff. */
export interface SignalPlayer {
  /** Two channels. A mono signal is on both. */
  node: AudioNode;
  state: StoreApi<SignalState>;
  playRiff(): void;
  playTone(tone: Tone): void;
  playFile(file: File): Promise<void>;
  playMicrophone(): Promise<void>;
}

function createRiffBuffer({sampleRate}: AudioContext): AudioBuffer {
  const samples = synthesizeGuitarRiff(sampleRate);
  const buffer = new AudioBuffer({length: samples.length, sampleRate});
  buffer.getChannelData(0).set(samples);
  return buffer;
}

export function createSignalPlayer(context: AudioContext): SignalPlayer {
  const node = new GainNode(context, {channelCount: 2, channelCountMode: 'explicit'});
  const state = createStore<SignalState>(() => ({kind: 'riff', description: '', error: null}));
  const riffBuffer = createRiffBuffer(context);
  let stopSource: (() => void) | undefined;

  function replaceSource(kind: SignalKind, description: string, source: AudioNode): void {
    stopSource?.();
    state.setState({kind, description, error: null});
    source.connect(node);
  }

  function playSource(
    kind: SignalKind,
    description: string,
    source: AudioScheduledSourceNode,
  ): void {
    replaceSource(kind, description, source);
    source.start();
    stopSource = () => source.stop();
  }

  function playLoop(kind: SignalKind, description: string, buffer: AudioBuffer): void {
    playSource(kind, description, new AudioBufferSourceNode(context, {buffer, loop: true}));
  }

  const player: SignalPlayer = {
    node,
    state,
    playRiff: () => playLoop('riff', 'A synthesised guitar', riffBuffer),
    playTone({frequencyHz, amplitude}) {
      const periodicWave = new PeriodicWave(context, {
        imag: [0, amplitude],
        disableNormalization: true,
      });
      const oscillator = new OscillatorNode(context, {frequency: frequencyHz, periodicWave});
      playSource('tone', `A ${frequencyHz} Hz sine`, oscillator);
    },
    async playFile(file) {
      try {
        playLoop('file', file.name, await context.decodeAudioData(await file.arrayBuffer()));
      } catch {
        state.setState({error: `“${file.name}” could not be read as audio. Try WAV, FLAC or MP3.`});
      }
    },
    async playMicrophone() {
      const controller = new AbortController();
      try {
        const mediaStream = await openMediaStream({audio: VOICE_PROCESSING_OFF}, controller.signal);
        const source = new MediaStreamAudioSourceNode(context, {mediaStream});
        replaceSource('microphone', mediaStream.getAudioTracks()[0].label, source);
        stopSource = () => {
          source.disconnect();
          controller.abort();
        };
      } catch (error) {
        state.setState({error: `The microphone could not be opened. ${error}`});
      }
    },
  };
  player.playRiff();
  return player;
}

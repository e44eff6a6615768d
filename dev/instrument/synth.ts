import {createStore, type StoreApi} from 'zustand/vanilla';
import {MAX_MIDI_VALUE} from '@/config/limits';
import {getNoteFrequencyHz} from '../audio/pluckedString';
import {MIDI_STATUS} from '../midi/midiStatus';
import {DEFAULT_PATCH, type SynthPatch} from './synthPatch';

const CUTOFF_HZ = {dark: 600, warm: 2200, bright: 5500};
const RELEASE_TIME_CONSTANT_SECONDS = {short: 0.03, long: 0.35};
const ATTACK_TIME_CONSTANT_SECONDS = 0.003;
/** A release has fallen by 87 dB after this many time constants. */
const RELEASE_TIME_CONSTANT_COUNT = 10;
const VOICE_GAIN = 0.22;

const MODULATION_CC = 1;
const SUSTAIN_CC = 64;
const SUSTAIN_THRESHOLD = 64;
const BEND_CENTER = 8192;
const BEND_RANGE_CENTS = 200;
const FILTER_SWEEP_CENTS = 2400;

interface Voice {
  oscillator: OscillatorNode;
  envelope: GainNode;
  isKeyDown: boolean;
}

/** A polyphonic subtractive synth. The modulation wheel and aftertouch open its filter. */
export interface Synth {
  node: AudioNode;
  patch: StoreApi<SynthPatch>;
  handleMessage(bytes: number[]): void;
  releaseAllVoices(): void;
}

export function createSynth(context: AudioContext): Synth {
  const patch = createStore<SynthPatch>(() => DEFAULT_PATCH);
  const filter = new BiquadFilterNode(context, {frequency: CUTOFF_HZ[DEFAULT_PATCH.brightness]});
  const voicesByNote = new Map<number, Voice>();
  let isSustained = false;
  let bendCents = 0;

  function startVoice(note: number, velocity: number): void {
    releaseVoice(note);
    const oscillator = new OscillatorNode(context, {
      type: patch.getState().waveform,
      frequency: getNoteFrequencyHz(note),
      detune: bendCents,
    });
    const envelope = new GainNode(context, {gain: 0});
    const gain = (VOICE_GAIN * velocity) / MAX_MIDI_VALUE;
    envelope.gain.setTargetAtTime(gain, context.currentTime, ATTACK_TIME_CONSTANT_SECONDS);
    oscillator.connect(envelope).connect(filter);
    oscillator.start();
    voicesByNote.set(note, {oscillator, envelope, isKeyDown: true});
  }

  function releaseVoice(note: number): void {
    const voice = voicesByNote.get(note);
    const timeConstant = RELEASE_TIME_CONSTANT_SECONDS[patch.getState().release];
    voice?.envelope.gain.setTargetAtTime(0, context.currentTime, timeConstant);
    voice?.oscillator.stop(context.currentTime + RELEASE_TIME_CONSTANT_COUNT * timeConstant);
    voicesByNote.delete(note);
  }

  function releaseKey(note: number): void {
    const voice = voicesByNote.get(note);
    if (voice && isSustained) {
      voice.isKeyDown = false;
    } else {
      releaseVoice(note);
    }
  }

  function setSustain(value: number): void {
    isSustained = value >= SUSTAIN_THRESHOLD;
    for (const [note, {isKeyDown}] of voicesByNote) {
      if (!isKeyDown) {
        releaseKey(note);
      }
    }
  }

  function setBend(value: number): void {
    bendCents = (BEND_RANGE_CENTS * (value - BEND_CENTER)) / BEND_CENTER;
    voicesByNote.forEach(({oscillator}) => (oscillator.detune.value = bendCents));
  }

  function setFilterSweep(value: number): void {
    filter.detune.value = (FILTER_SWEEP_CENTS * value) / MAX_MIDI_VALUE;
  }

  function handleMessage([status, data1, data2]: number[]): void {
    const type = status & 0xf0;
    if (type === MIDI_STATUS.noteOn && data2 > 0) {
      startVoice(data1, data2);
    } else if (type === MIDI_STATUS.noteOn || type === MIDI_STATUS.noteOff) {
      releaseKey(data1);
    } else if (type === MIDI_STATUS.pitchBend) {
      setBend((data2 << 7) | data1);
    } else if (type === MIDI_STATUS.channelPressure) {
      setFilterSweep(data1);
    } else if (type === MIDI_STATUS.controlChange && data1 === MODULATION_CC) {
      setFilterSweep(data2);
    } else if (type === MIDI_STATUS.controlChange && data1 === SUSTAIN_CC) {
      setSustain(data2);
    }
  }

  patch.subscribe(({waveform, brightness}) => {
    filter.frequency.value = CUTOFF_HZ[brightness];
    voicesByNote.forEach(({oscillator}) => (oscillator.type = waveform));
  });

  return {
    node: filter,
    patch,
    handleMessage,
    releaseAllVoices: () => [...voicesByNote.keys()].forEach(releaseVoice),
  };
}

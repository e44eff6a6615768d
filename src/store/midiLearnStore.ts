import {createStore, type StoreApi} from 'zustand/vanilla';
import {MIDI_LEARN_TIMEOUT_MS} from '@/config/limits';
import {isSameTarget, matchesMessage} from '@/services/midi/midiMappings';
import type {ControlChange, MidiMapping, MidiTarget} from '@/types/midi';
import type {MidiMappingStore} from './midiMappingStore';

export type MidiLearnProgress =
  | {status: 'listening' | 'timedOut'; target: MidiTarget}
  | {status: 'conflict'; target: MidiTarget; message: ControlChange; existingMapping: MidiMapping};

export interface MidiLearnState {
  /** null when nothing is being learned. */
  progress: MidiLearnProgress | null;
  startLearning(target: MidiTarget): void;
  /** Also declines a replacement, and dismisses a timeout. */
  cancelLearning(): void;
  confirmReplacement(): void;
  /** Returns whether learning took `message`, which must then move nothing. */
  consumeMessage(message: ControlChange): boolean;
}

export type MidiLearnStore = StoreApi<MidiLearnState>;

export function createMidiLearnStore(midiMappings: MidiMappingStore): MidiLearnStore {
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<MidiLearnState>((set, get) => {
    function setProgress(progress: MidiLearnProgress | null): void {
      clearTimeout(timeoutTimer);
      set({progress});
    }

    function completeLearning(target: MidiTarget, message: ControlChange): void {
      midiMappings.getState().bindController(target, message);
      setProgress(null);
    }

    return {
      progress: null,
      startLearning(target) {
        setProgress({status: 'listening', target});
        timeoutTimer = setTimeout(
          () => setProgress({status: 'timedOut', target}),
          MIDI_LEARN_TIMEOUT_MS,
        );
      },
      cancelLearning: () => setProgress(null),
      confirmReplacement() {
        const {progress} = get();
        if (progress?.status === 'conflict') {
          completeLearning(progress.target, progress.message);
        }
      },
      consumeMessage(message) {
        const {progress} = get();
        if (progress?.status === 'conflict') {
          // The knob is still turning while the question shows, and must not move its old target.
          return matchesMessage(progress.existingMapping, message);
        }
        if (progress?.status !== 'listening') {
          return false;
        }
        const {target} = progress;
        const {mappings} = midiMappings.getState();
        const existingMapping = mappings.find(mapping => matchesMessage(mapping, message));
        if (!existingMapping) {
          completeLearning(target, message);
        } else if (isSameTarget(existingMapping, target)) {
          setProgress(null);
        } else {
          setProgress({status: 'conflict', target, message, existingMapping});
        }
        return true;
      },
    };
  });
}

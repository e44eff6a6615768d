import {isParamKey, PARAMS_BY_KEY} from '@/config/effects';
import {MAX_MIDI_VALUE} from '@/config/limits';
import type {ParamKey} from '@/types/effects';
import type {ControlChange, MidiAction, MidiMapping} from '@/types/midi';
import {mapControlPosition} from '../audio/parameterScale';
import {getMonotonicTimeMs} from '../clock';
import {createFootSwitch, type FootSwitch} from './footSwitch';
import {isMidiAction, matchesMessage} from './midiMappings';

export interface MidiTargets {
  getValue(key: ParamKey): number;
  setValue(key: ParamKey, value: number): void;
  actions: Record<MidiAction, () => void>;
}

export interface MidiDispatcher {
  /** Moves the parameter or runs the action that `message` is mapped to, if any. */
  dispatchMessage(message: ControlChange, mappings: MidiMapping[]): void;
  /** Takes a message that MIDI Learn consumed, so that the same press fires no action. */
  ignoreMessage(message: ControlChange): void;
  /** Forgets a device's switch positions, which may change while it is not heard. */
  resetSwitches(deviceId: string): void;
}

export function createMidiDispatcher(targets: MidiTargets): MidiDispatcher {
  const footSwitches = new Map<string, FootSwitch>();

  function getFootSwitch({deviceId, channel, cc}: ControlChange): FootSwitch {
    const controllerId = `${deviceId}/${channel}/${cc}`;
    const footSwitch = footSwitches.get(controllerId) ?? createFootSwitch();
    footSwitches.set(controllerId, footSwitch);
    return footSwitch;
  }

  return {
    dispatchMessage(message, mappings) {
      const mapping = mappings.find(candidate => matchesMessage(candidate, message));
      if (mapping?.kind === 'param' && isParamKey(mapping.target)) {
        const key = mapping.target;
        const position = message.value / MAX_MIDI_VALUE;
        const value = mapControlPosition(
          PARAMS_BY_KEY[key],
          position,
          mapping,
          targets.getValue(key),
        );
        targets.setValue(key, value);
      } else if (mapping?.kind === 'action' && isMidiAction(mapping.target)) {
        if (
          getFootSwitch(message).detectPress(message.value, getMonotonicTimeMs(), mapping.latching)
        ) {
          targets.actions[mapping.target]();
        }
      }
    },
    ignoreMessage(message) {
      getFootSwitch(message).ignorePress(message.value, getMonotonicTimeMs());
    },
    resetSwitches(deviceId) {
      for (const controllerId of footSwitches.keys()) {
        if (controllerId.startsWith(`${deviceId}/`)) {
          footSwitches.delete(controllerId);
        }
      }
    },
  };
}

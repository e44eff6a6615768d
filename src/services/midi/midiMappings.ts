import {nanoid} from 'nanoid/non-secure';
import {getDefaultMidiRange} from '@/storage/midiSchemas';
import {
  MIDI_ACTIONS,
  type ControlChange,
  type MidiAction,
  type MidiController,
  type MidiMapping,
  type MidiTarget,
} from '@/types/midi';

export function isMidiAction(target: string): target is MidiAction {
  return MIDI_ACTIONS.some(action => action === target);
}

export function isSameTarget(first: MidiTarget, second: MidiTarget): boolean {
  return first.kind === second.kind && first.target === second.target;
}

export function matchesMessage(controller: MidiController, message: ControlChange): boolean {
  return (
    controller.cc === message.cc &&
    controller.channel === message.channel &&
    (controller.sourceDeviceId === null || controller.sourceDeviceId === message.deviceId)
  );
}

export function createMidiMapping({kind, target}: MidiTarget, message: ControlChange): MidiMapping {
  return {
    id: nanoid(),
    sourceDeviceId: message.deviceId,
    channel: message.channel,
    cc: message.cc,
    kind,
    target,
    ...getDefaultMidiRange(target),
    latching: false,
  };
}

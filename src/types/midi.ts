export const MIDI_ACTIONS = [
  'nextEffect',
  'previousEffect',
  'bypassToggle',
  'holdToggle',
  'nextPreset',
] as const;
export type MidiAction = (typeof MIDI_ACTIONS)[number];

export const MIDI_TRANSPORTS = ['usb', 'bluetooth', 'network'] as const;
export type MidiTransport = (typeof MIDI_TRANSPORTS)[number];

export interface MidiSource {
  id: string;
  name: string;
  transport: MidiTransport;
}

export interface SavedMidiDevice extends MidiSource {
  enabled: boolean;
}

export interface MidiDevice extends SavedMidiDevice {
  connected: boolean;
}

export interface ControlChange {
  deviceId: string;
  /** 1 to 16. */
  channel: number;
  cc: number;
  /** 0 to 127. */
  value: number;
}

/** Identifies one knob, fader or switch. */
export interface MidiController {
  /** null matches any device. */
  sourceDeviceId: string | null;
  channel: number;
  cc: number;
}

export interface MidiTarget {
  kind: 'param' | 'action';
  /** A `ParamKey` or a `MidiAction`. A stored mapping may name one that does not exist. */
  target: string;
}

export interface MidiMapping extends MidiController, MidiTarget {
  id: string;
  min: number;
  max: number;
  /** The action fires on both edges, for a switch that alternates 127 and 0. */
  latching: boolean;
}

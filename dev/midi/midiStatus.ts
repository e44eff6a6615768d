/** Status bytes for channel 1. The low four bits hold the channel's index. */
export const MIDI_STATUS = {
  noteOff: 0x80,
  noteOn: 0x90,
  controlChange: 0xb0,
  channelPressure: 0xd0,
  pitchBend: 0xe0,
} as const;

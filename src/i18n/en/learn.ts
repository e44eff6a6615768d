export const learn = {
  start: 'Learn',
  clear: 'Clear',
  unassigned: 'Not assigned',
  controller: 'CC {{cc}} · Ch {{channel}}',
  listening: {param: 'Move a knob or fader…', action: 'Press the switch…'},
  timedOut: 'Timed out: no MIDI received',
  replace: {
    title: 'Replace the mapping?',
    message: '{{controller}} already controls “{{oldTarget}}”. Use it for “{{newTarget}}” instead?',
    confirm: 'Replace',
  },
  actions: {
    nextEffect: 'Next effect',
    previousEffect: 'Previous effect',
    bypassToggle: 'Bypass on/off',
    holdToggle: 'Hold on/off',
    nextPreset: 'Next preset',
  },
  unknownTarget: 'Unknown target',
};

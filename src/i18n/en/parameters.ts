export const parameters = {
  subtitle: 'Values, gestures and MIDI',
  gesture: 'Gesture',
  groups: {camera: 'Hand', motion: 'Tilt'},
  sources: {
    none: 'None',
    handHeight: 'Height',
    handOpenness: 'Openness',
    tiltPitch: 'Pitch',
    tiltRoll: 'Roll',
  },
  min: 'Min',
  max: 'Max',
  invert: 'Invert',
  midi: 'MIDI',
};

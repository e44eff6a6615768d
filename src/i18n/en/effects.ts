export const effects = {
  names: {
    tremolo: 'Tremolo',
    flanger: 'Flanger',
    phaser: 'Phaser',
    ringmod: 'Ring Modulator',
    autowah: 'Auto-Wah',
  },
  /** The one name that is too long for a segment of the effect selector. */
  ringmodSegment: 'Ring Mod',
  params: {
    rateHz: 'Rate',
    depth: 'Depth',
    depthMs: 'Depth',
    shape: 'Shape',
    feedback: 'Feedback',
    mix: 'Mix',
    stages: 'Stages',
    carrierHz: 'Carrier',
    cutoffHz: 'Cutoff',
    resonanceQ: 'Resonance',
    sensitivity: 'Sensitivity',
  },
  shapes: {sine: 'Sine', square: 'Square'},
  axes: {
    handHeight: 'Hand height',
    handOpenness: 'Hand openness',
    tiltPitch: 'Tilt pitch',
    tiltRoll: 'Tilt roll',
  },
  modes: {camera: 'Camera', motion: 'Motion', off: 'Off'},
};

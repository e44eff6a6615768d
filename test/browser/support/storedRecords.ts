/** Tremolo presets named "Song 1" and so on. "Song 1" is the newest. */
export function createPresets(presetCount: number) {
  return Array.from({length: presetCount}, (_, index) => {
    const timestamp = new Date(Date.UTC(2025, 5, 15, 12, -index)).toISOString();
    return {
      id: `preset-${index + 1}`,
      name: `Song ${index + 1}`,
      effect: 'tremolo',
      params: {rateHz: 8, depth: 1, shape: 'sine'},
      gestureMappings: [],
      controlMode: 'off',
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  });
}

/** Listens to channel 1 of every device. */
export function createMidiMapping(kind: 'param' | 'action', target: string, cc: number) {
  return {
    id: target,
    sourceDeviceId: null,
    channel: 1,
    cc,
    kind,
    target,
    min: 0,
    max: 1,
    latching: false,
  };
}

import type {MidiSource, SavedMidiDevice} from '@/types/midi';

/**
 * Finds saved devices that have returned under a new id, as some do after a change of port or a
 * new pairing. Returns the new ids by their old ids.
 */
export function findChangedDeviceIds(
  savedDevices: SavedMidiDevice[],
  sources: MidiSource[],
): Map<string, string> {
  const absentDevices = savedDevices.filter(device => !sources.some(({id}) => id === device.id));
  const newSources = sources.filter(source => !savedDevices.some(({id}) => id === source.id));
  const changedIds = new Map<string, string>();
  for (const source of newSources) {
    const match = absentDevices.find(({id, name}) => name === source.name && !changedIds.has(id));
    if (match) {
      changedIds.set(match.id, source.id);
    }
  }
  return changedIds;
}

/** Adds unknown `sources` to the saved devices, and updates the ids and names of known ones. */
export function mergeMidiSources(
  savedDevices: SavedMidiDevice[],
  sources: MidiSource[],
): SavedMidiDevice[] {
  const changedIds = findChangedDeviceIds(savedDevices, sources);
  const knownDevices = savedDevices.map(device => {
    const currentId = changedIds.get(device.id) ?? device.id;
    return {...device, ...sources.find(({id}) => id === currentId)};
  });
  const newDevices = sources
    .filter(source => !knownDevices.some(({id}) => id === source.id))
    // Enabling the network session shows the Local Network prompt, so the player turns it on.
    .map(source => ({...source, enabled: source.transport !== 'network'}));
  return [...knownDevices, ...newDevices];
}

import type {MidiSource, MidiTransport} from '@/types/midi';
import type {NativeMidiSource} from './NativeTeyuraAudio';

/** Enabling this id opens the network session, whose messages then carry it. */
const NETWORK_SOURCE: MidiSource = {id: 'network', name: 'RTP-MIDI', transport: 'network'};

function getTransport({id, driverOwner}: NativeMidiSource): MidiTransport {
  if (id === NETWORK_SOURCE.id || /(RTP|Network)Driver/.test(driverOwner)) {
    return 'network';
  }
  return driverOwner.includes('Bluetooth') ? 'bluetooth' : 'usb';
}

/**
 * Lists the hardware sources, then the network session. The session has a fixed entry, because it
 * may have no endpoint until it is enabled. Other apps' virtual sources have no driver, and are
 * left out.
 */
export function listMidiSources(nativeSources: NativeMidiSource[]): MidiSource[] {
  const hardwareSources = nativeSources
    .filter(source => source.driverOwner !== '')
    .map(source => ({id: source.id, name: source.name, transport: getTransport(source)}))
    .filter(source => source.transport !== 'network');
  return [...hardwareSources, NETWORK_SOURCE];
}

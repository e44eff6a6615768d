import type {InstrumentBridge} from '@/native/AudioBridge';
import {createEventSource} from '@/services/eventSource';
import type {InstrumentInfo} from '@/types/audio';
import type {FaultStore} from '../faults';
import type {Synth} from './synth';
import {decodePatch, DEFAULT_PATCH, encodePatch} from './synthPatch';

const SYNTH: InstrumentInfo = {
  componentId: 'rig-synth',
  name: 'Rig Synth',
  manufacturer: 'Teyura',
  version: '1.0.0',
};

const UNLOADABLE_INSTRUMENT: InstrumentInfo = {
  componentId: 'rig-broken-organ',
  name: 'Broken Organ',
  manufacturer: 'Teyura',
  version: '0.9.0',
};

export interface InstrumentSlot {
  bridge: InstrumentBridge;
  /** Does nothing while the slot is empty. */
  crashInstrument(): void;
}

export interface InstrumentSlotOptions {
  synth: Synth;
  faults: FaultStore;
  onLoadedChange(isLoaded: boolean): void;
}

export function createInstrumentSlot(options: InstrumentSlotOptions): InstrumentSlot {
  const {synth, faults, onLoadedChange} = options;
  const crashes = createEventSource();
  let isLoaded = false;

  async function listInstruments(): Promise<InstrumentInfo[]> {
    const {noInstruments, synthUninstalled} = faults.getState();
    if (noInstruments) {
      return [];
    }
    return synthUninstalled ? [UNLOADABLE_INSTRUMENT] : [SYNTH, UNLOADABLE_INSTRUMENT];
  }

  function unloadInstrument(): void {
    isLoaded = false;
    onLoadedChange(false);
    synth.releaseAllVoices();
  }

  const bridge: InstrumentBridge = {
    listInstruments,
    async loadInstrument(componentId, stateBlob) {
      unloadInstrument();
      const installedInstruments = await listInstruments();
      if (componentId !== SYNTH.componentId || !installedInstruments.includes(SYNTH)) {
        throw new Error(`Component "${componentId}" could not be instantiated.`);
      }
      synth.patch.setState(stateBlob ? decodePatch(stateBlob) : DEFAULT_PATCH);
      isLoaded = true;
      onLoadedChange(true);
    },
    unloadInstrument,
    getInstrumentState: async () => (isLoaded ? encodePatch(synth.patch.getState()) : null),
    showInstrumentUI: async () => isLoaded,
    onInstrumentCrash: crashes.subscribe,
  };
  return {
    bridge,
    crashInstrument() {
      if (isLoaded) {
        unloadInstrument();
        crashes.emit();
      }
    },
  };
}

import {createStore, type StoreApi} from 'zustand/vanilla';
import type {InstrumentBridge} from '@/native/AudioBridge';
import type {StoredRecord} from '@/storage/storedRecord';
import {
  ANY_INTERFACE_INPUT_ID,
  INSTRUMENT_INPUT_ID,
  type HostedInstrument,
  type InstrumentInfo,
} from '@/types/audio';
import type {AudioStore} from './audioStore';
import type {SettingsStore} from './settingsStore';

/** The slot is empty in every status but `loading` and `loaded`. */
export type InstrumentStatus =
  'empty' | 'loading' | 'loaded' | 'loadFailed' | 'unavailable' | 'crashed';

export type InstrumentIdentity = Omit<HostedInstrument, 'stateBlob'>;

export interface InstrumentState {
  status: InstrumentStatus;
  /** The instrument that `status` describes; null when it is `empty`. */
  instrument: InstrumentIdentity | null;
  listInstruments(): Promise<InstrumentInfo[]>;
  /** Loads the instrument, with its saved state if it has one, and makes it the input. */
  chooseInstrument(instrument: InstrumentIdentity): Promise<void>;
  /** Empties the slot and deletes the saved state. */
  removeInstrument(): void;
  /** Resolves false if the instrument has no panel. */
  showInstrumentUI(): Promise<boolean>;
  saveInstrumentState(): Promise<void>;
}

export type InstrumentStore = StoreApi<InstrumentState>;

export interface InstrumentStoreOptions {
  bridge: InstrumentBridge;
  record: StoredRecord<HostedInstrument | null>;
  audio: AudioStore;
  settings: SettingsStore;
}

/** A crash, a failed load and a missing component all leave the saved state in the record. */
export function createInstrumentStore(options: InstrumentStoreOptions): InstrumentStore {
  const {bridge, record, audio, settings} = options;
  // Advances whenever the slot changes, so that a late answer about an earlier slot is dropped.
  let slotRevision = 0;

  const store = createStore<InstrumentState>((_set, get) => ({
    status: 'empty',
    instrument: null,
    listInstruments: () => bridge.listInstruments(),
    async chooseInstrument({componentId, name, manufacturer}) {
      await get().saveInstrumentState();
      const saved = record.read();
      const stateBlob = saved?.componentId === componentId ? saved.stateBlob : null;
      const instrument = {componentId, name, manufacturer, stateBlob};
      if (await loadInstrument(instrument)) {
        record.write(instrument);
        settings.getState().updateSettings({inputSource: INSTRUMENT_INPUT_ID});
      }
    },
    removeInstrument() {
      setSlot('empty', null);
      bridge.unloadInstrument();
      record.write(null);
      // The microphone is never opened unasked, because the output may be a PA.
      const hasInterface = audio.getState().route.inputs.some(({kind}) => kind === 'interface');
      if (hasInterface && settings.getState().settings.inputSource === INSTRUMENT_INPUT_ID) {
        settings.getState().updateSettings({inputSource: ANY_INTERFACE_INPUT_ID});
      }
    },
    showInstrumentUI: () => bridge.showInstrumentUI().catch(() => false),
    async saveInstrumentState() {
      const {status, instrument} = get();
      if (status !== 'loaded' || !instrument) {
        return;
      }
      const revision = slotRevision;
      const stateBlob = await bridge.getInstrumentState().catch(() => null);
      const isNew = stateBlob !== null && stateBlob !== record.read()?.stateBlob;
      if (isNew && revision === slotRevision) {
        record.write({...instrument, stateBlob});
      }
    },
  }));

  function setSlot(status: InstrumentStatus, instrument: InstrumentIdentity | null): void {
    slotRevision++;
    store.setState({status, instrument});
  }

  async function requestLoad({
    componentId,
    stateBlob,
  }: HostedInstrument): Promise<InstrumentStatus> {
    try {
      await bridge.loadInstrument(componentId, stateBlob);
      return 'loaded';
    } catch {
      const installed = await bridge.listInstruments();
      return installed.some(item => item.componentId === componentId)
        ? 'loadFailed'
        : 'unavailable';
    }
  }

  async function loadInstrument(instrument: HostedInstrument): Promise<boolean> {
    const {componentId, name, manufacturer} = instrument;
    setSlot('loading', {componentId, name, manufacturer});
    const revision = slotRevision;
    const status = await requestLoad(instrument);
    if (revision !== slotRevision) {
      return false;
    }
    store.setState({status});
    return status === 'loaded';
  }

  bridge.onInstrumentCrash(() => setSlot('crashed', store.getState().instrument));
  const savedInstrument = record.read();
  if (savedInstrument) {
    loadInstrument(savedInstrument);
  }
  return store;
}

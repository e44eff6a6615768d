import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '@/storage/KeyValueStorage';
import {createRecords, type Records} from '@/storage/records';
import type {StorageFault} from '@/storage/storedRecord';

export interface StorageState {
  /** The latest fault that the player has not answered. */
  fault: StorageFault | null;
  /** Writes unwritten edits, and backs up and replaces damaged records. A new fault may result. */
  resolveFault(): void;
  /** Unwritten edits stay in memory, and the next write includes them. */
  dismissFault(): void;
}

export type StorageStore = StoreApi<StorageState>;

export interface OpenedStorage {
  records: Records;
  store: StorageStore;
  flushRecords(): void;
}

export function openStorage(storage: KeyValueStorage): OpenedStorage {
  const store = createStore<StorageState>(set => ({
    fault: null,
    resolveFault() {
      set({fault: null});
      flushRecords();
    },
    dismissFault: () => set({fault: null}),
  }));
  const records = createRecords(storage, fault => store.setState({fault}), handleWrite);

  function handleWrite(): void {
    const isAllWritten = Object.values(records).every(record => !record.hasUnwrittenEdits());
    if (isAllWritten && store.getState().fault === 'writeFailed') {
      store.setState({fault: null});
    }
  }

  function flushRecords(): void {
    Object.values(records).forEach(record => record.flush());
  }

  return {records, store, flushRecords};
}

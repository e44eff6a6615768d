import type {KeyValueStorage} from '@/storage/KeyValueStorage';
import type {FaultStore} from '../faults';

export function createBrowserStorage(faults: FaultStore): KeyValueStorage {
  return {
    get: key => localStorage.getItem(key) ?? undefined,
    set(key, value) {
      if (faults.getState().writesFail) {
        throw new Error(`The writesFail fault rejected the write of key "${key}".`);
      }
      localStorage.setItem(key, value);
    },
    delete: key => localStorage.removeItem(key),
  };
}

import type {Configuration, MMKV} from 'react-native-mmkv';
import type {KeyValueStorage} from '@/storage/KeyValueStorage';

type Store = Pick<MMKV, 'getString' | 'set' | 'remove'>;

export function createStorageAdapter(
  openStore: (configuration: Configuration) => Store,
): KeyValueStorage {
  let store: Store | undefined;

  // Opened on first use, so that an inaccessible container fails a read or a write, which callers
  // handle, rather than the launch.
  function getStore(): Store {
    // Without a `path`, MMKV uses the container that AppGroupIdentifier names in Info.plist.
    store ??= openStore({
      id: 'teyura',
      mode: 'multi-process',
      // The default strategy discards a damaged store whole.
      recoveryStrategy: 'recover-on-error',
    });
    return store;
  }

  return {
    get: key => getStore().getString(key),
    set: (key, value) => getStore().set(key, value),
    delete: key => {
      getStore().remove(key);
    },
  };
}

import {createStorageAdapter} from '../../../libs/teyura-storage/src/storageAdapter';

function createStore() {
  const values = new Map();
  return {
    getString: key => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
  };
}

describe('storage adapter', () => {
  it('opens one multi-process, recoverable store with no path of its own', () => {
    const openStore = jest.fn(createStore);
    const storage = createStorageAdapter(openStore);

    storage.get('presets');
    storage.get('settings');

    expect(openStore.mock.calls).toEqual([
      [{id: 'teyura', mode: 'multi-process', recoveryStrategy: 'recover-on-error'}],
    ]);
  });

  it('reads the latest value that the other process wrote', () => {
    const store = createStore();
    const appStorage = createStorageAdapter(() => store);
    const extensionStorage = createStorageAdapter(() => store);
    appStorage.set('presets', '[]');
    appStorage.get('presets');

    extensionStorage.set('presets', '["ワウ"]');

    expect(appStorage.get('presets')).toBe('["ワウ"]');
  });

  it('deletes a key', () => {
    const storage = createStorageAdapter(createStore);
    storage.set('instrument', '{}');

    storage.delete('instrument');

    expect(storage.get('instrument')).toBeUndefined();
  });

  it('reports an inaccessible container from a call, and retries on the next', () => {
    const openStore = jest.fn(createStore).mockImplementationOnce(() => {
      throw new Error('container not accessible');
    });
    const storage = createStorageAdapter(openStore);

    expect(() => storage.set('presets', '[]')).toThrow('container not accessible');
    expect(() => storage.set('presets', '[]')).not.toThrow();
  });
});

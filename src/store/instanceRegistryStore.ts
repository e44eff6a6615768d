import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ExtensionModules} from '@/native/modules';
import {createInstanceStores, type InstanceStores} from './createInstanceStores';

export interface InstanceRegistryState {
  storesByInstanceId: ReadonlyMap<string, InstanceStores>;
}

export type InstanceRegistryStore = StoreApi<InstanceRegistryState>;

/** Keeps one set of stores for each plug-in instance in the extension process. */
export function createInstanceRegistryStore(modules: ExtensionModules): InstanceRegistryStore {
  const store = createStore<InstanceRegistryState>(() => ({storesByInstanceId: new Map()}));

  function synchronizeInstances(): void {
    const previous = store.getState().storesByInstanceId;
    const current = new Map<string, InstanceStores>();
    for (const instance of modules.host.listInstances()) {
      current.set(
        instance.id,
        previous.get(instance.id) ?? createInstanceStores(instance, modules),
      );
    }
    for (const [instanceId, stores] of previous) {
      if (!current.has(instanceId)) {
        stores.dispose();
      }
    }
    store.setState({storesByInstanceId: current});
  }

  modules.host.onInstancesChange(synchronizeInstances);
  synchronizeInstances();
  return store;
}

import {convertLevels} from '@/native/levels';
import type {PluginHost, PluginInstance} from '@/native/PluginHost';
import {createEventSource} from '@/services/eventSource';
import {convertHostChange, convertInterfaceOrigin} from './conversions';
import type {Spec} from './NativeTeyuraExtension';
import {createPluginInstanceAdapter, type PluginInstanceAdapter} from './pluginInstanceAdapter';

/** Subscribes to `nativeModule` for the life of the runtime, so create one for each process. */
export function createPluginHostAdapter(nativeModule: Spec): PluginHost {
  const instancesChange = createEventSource();
  const adaptersById = new Map<string, PluginInstanceAdapter>();
  let instances: PluginInstance[] = [];

  function updateInstances(instanceIds: string[]): void {
    const removedIds = [...adaptersById.keys()].filter(id => !instanceIds.includes(id));
    const addedIds = instanceIds.filter(id => !adaptersById.has(id));
    if (removedIds.length === 0 && addedIds.length === 0) {
      return;
    }
    removedIds.forEach(id => adaptersById.delete(id));
    for (const id of addedIds) {
      // Null if the host has already removed the unit, as it does while scanning plug-ins.
      const state = nativeModule.getInstanceState(id);
      if (state) {
        adaptersById.set(id, createPluginInstanceAdapter(nativeModule, id, state));
      }
    }
    instances = [...adaptersById.values()].map(adapter => adapter.instance);
    instancesChange.emit();
  }

  nativeModule.onInstancesChange(updateInstances);
  nativeModule.onHostChange(({instanceId, values}) =>
    adaptersById.get(instanceId)?.emitHostChange(convertHostChange(values)),
  );
  nativeModule.onStateRestore(({instanceId, restoreCount}) =>
    adaptersById.get(instanceId)?.emitStateRestore(restoreCount),
  );
  nativeModule.onPanelAppear(instanceId => adaptersById.get(instanceId)?.emitPanelAppear());
  nativeModule.onLevel(({instanceId, levels}) =>
    adaptersById.get(instanceId)?.emitLevel(convertLevels(levels)),
  );
  updateInstances(nativeModule.getInstanceIds());
  nativeModule.startEvents();

  return {
    listInstances: () => instances,
    onInstancesChange: instancesChange.subscribe,
    getPreferredLanguages: () => nativeModule.getPreferredLanguages(),
    getInterfaceOrientation: () => convertInterfaceOrigin(nativeModule.getInterfaceOrigin()),
  };
}

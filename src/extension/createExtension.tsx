import type {ComponentType} from 'react';
import {useStore} from 'zustand';
import {UiRoot} from '@/components/ui/UiRoot';
import type {ExtensionModules} from '@/native/modules';
import {createInstanceRegistryStore} from '@/store/instanceRegistryStore';
import {Panel} from './Panel';

export interface ExtensionProps {
  instanceId: string;
}

/**
 * Starts every instance's stores at once, so that tilt runs with no view. The returned component is
 * the root of one panel.
 */
export function createExtension(modules: ExtensionModules): ComponentType<ExtensionProps> {
  const registry = createInstanceRegistryStore(modules);

  return function Extension({instanceId}) {
    // A surface can mount before its instance is listed, and can outlive it.
    const stores = useStore(registry, state => state.storesByInstanceId.get(instanceId));
    return (
      stores && (
        <UiRoot stores={stores} isPlugin>
          <Panel />
        </UiRoot>
      )
    );
  };
}

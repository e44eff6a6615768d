import type {ComponentType} from 'react';
import {ReplaceMappingDialog} from '@/components/parameters/ReplaceMappingDialog';
import {UiRoot} from '@/components/ui/UiRoot';
import {AppStoresContext} from '@/hooks/useStores';
import type {AppModules} from '@/native/modules';
import {RootTabs} from '@/navigation/RootTabs';
import {createAppStores} from '@/store/createAppStores';

/** Starts the sound at once. The stores outlive every mount of the returned component. */
export function createApp(modules: AppModules): ComponentType {
  const stores = createAppStores(modules);

  return function App() {
    return (
      <AppStoresContext value={stores}>
        <UiRoot stores={stores}>
          <RootTabs />
          <ReplaceMappingDialog />
        </UiRoot>
      </AppStoresContext>
    );
  };
}

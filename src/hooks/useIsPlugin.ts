import {createContext, useContext} from 'react';

export const IsPluginContext = createContext(false);

/** True in the plug-in panel, whose size and position on the screen belong to the host. */
export function useIsPlugin(): boolean {
  return useContext(IsPluginContext);
}

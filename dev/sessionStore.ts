import {createJSONStorage, persist} from 'zustand/middleware';
import {createStore, type StoreApi} from 'zustand/vanilla';

/** The state survives a reload, which is the rig's relaunch, and ends with the browser tab. */
export function createSessionStore<State>(name: string, initialState: State): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: `rig.${name}`,
      storage: createJSONStorage(() => sessionStorage),
    }),
  );
}

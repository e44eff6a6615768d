import {createContext, useContext} from 'react';

export const VisibilityContext = createContext(true);

/** False inside a tab that is mounted but not selected. */
export function useIsVisible(): boolean {
  return useContext(VisibilityContext);
}

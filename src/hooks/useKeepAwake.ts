import {useEffect} from 'react';
import {useIsVisible} from './useIsVisible';
import {useModules} from './useStores';

/** Keeps the screen on while the caller's tab is selected. */
export function useKeepAwake(): void {
  const {system} = useModules();
  const isVisible = useIsVisible();

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    system.setKeepAwake(true);
    return () => system.setKeepAwake(false);
  }, [isVisible, system]);
}

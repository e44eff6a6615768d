import {useEffect} from 'react';
import type {Subscribe} from '@/types/events';
import {useIsVisible} from './useIsVisible';
import {useStableCallback} from './useStableCallback';

/** Subscribes `listener` while the caller's tab is selected. */
export function useVisibleSubscription<Payload>(
  subscribe: Subscribe<Payload>,
  listener: (payload: Payload) => void,
): void {
  const isVisible = useIsVisible();
  const stableListener = useStableCallback(listener);
  useEffect(
    () => (isVisible ? subscribe(stableListener) : undefined),
    [isVisible, subscribe, stableListener],
  );
}

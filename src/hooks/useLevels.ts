import throttle from 'lodash.throttle';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {getMonotonicTimeMs} from '@/services/clock';
import type {Levels} from '@/types/audio';
import {useIsVisible} from './useIsVisible';
import {useStableCallback} from './useStableCallback';
import {useCoreStores} from './useStores';

/** Below the engine's report interval, so that only a burst of queued reports is thinned. */
const REDRAW_THROTTLE_MS = 25;
const ENGINE_IDLE_TIMEOUT_MS = 250;
const IDLE_REDRAW_INTERVAL_MS = 50;

/**
 * Calls `listener` with each of the engine's reports, and periodically with null while the engine
 * makes none. It is not called in a hidden tab.
 */
export function useLevels(listener: (levels: Levels | null) => void): void {
  const {onLevel} = useCoreStores();
  const isVisible = useIsVisible();
  const stableListener = useStableCallback(listener);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    let lastReportMs = getMonotonicTimeMs();
    const redraw = throttle(stableListener, REDRAW_THROTTLE_MS);
    const unsubscribe = onLevel(levels => {
      lastReportMs = getMonotonicTimeMs();
      redraw(levels);
    });
    const idleTimer = setInterval(() => {
      const isEngineIdle = getMonotonicTimeMs() - lastReportMs > ENGINE_IDLE_TIMEOUT_MS;
      // Reports also stop in the background, where tilt and MIDI go on changing the values.
      if (isEngineIdle && AppState.currentState !== 'background') {
        redraw(null);
      }
    }, IDLE_REDRAW_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(idleTimer);
      redraw.cancel();
    };
  }, [isVisible, onLevel, stableListener]);
}

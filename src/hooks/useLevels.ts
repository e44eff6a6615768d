import throttle from 'lodash.throttle';
import {createContext, useContext} from 'react';
import {AppState} from 'react-native';
import {getMonotonicTimeMs} from '@/services/clock';
import {createEventSource} from '@/services/eventSource';
import type {Levels} from '@/types/audio';
import type {Subscribe, Unsubscribe} from '@/types/events';
import {useVisibleSubscription} from './useVisibleSubscription';

/** Below the engine's report interval, so that only a burst of queued reports is thinned. */
const REDRAW_THROTTLE_MS = 16;
const ENGINE_IDLE_TIMEOUT_MS = 250;
const IDLE_REDRAW_INTERVAL_MS = 50;

type LevelListener = (levels: Levels | null) => void;

export const LevelFeedContext = createContext<Subscribe<Levels | null> | null>(null);

function startRedraws(onLevel: Subscribe<Levels>, listener: LevelListener): Unsubscribe {
  let lastReportMs = getMonotonicTimeMs();
  const redraw = throttle(listener, REDRAW_THROTTLE_MS);
  const unsubscribe = onLevel(levels => {
    lastReportMs = getMonotonicTimeMs();
    redraw(levels);
  });
  const idleTimer = setInterval(() => {
    const isEngineIdle = getMonotonicTimeMs() - lastReportMs > ENGINE_IDLE_TIMEOUT_MS;
    // Reports also stop in the background, where tilt and MIDI go on changing the values.
    if (isEngineIdle && AppState.currentState !== 'background') {
      listener(null);
    }
  }, IDLE_REDRAW_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(idleTimer);
    redraw.cancel();
  };
}

/** Shares one subscription and its timers among all listeners, so that they redraw together. */
export function createLevelFeed(onLevel: Subscribe<Levels>): Subscribe<Levels | null> {
  const redraws = createEventSource<Levels | null>();
  let stopRedraws: Unsubscribe;
  return listener => {
    if (redraws.countListeners() === 0) {
      stopRedraws = startRedraws(onLevel, redraws.emit);
    }
    const unsubscribe = redraws.subscribe(listener);
    return () => {
      unsubscribe();
      if (redraws.countListeners() === 0) {
        stopRedraws();
      }
    };
  };
}

/**
 * Calls `listener` with each of the engine's reports, and periodically with null while the engine
 * makes none. It is not called in a hidden tab.
 */
export function useLevels(listener: LevelListener): void {
  const levelFeed = useContext(LevelFeedContext);
  if (levelFeed === null) {
    throw new Error('LevelFeedContext has no provider above this component.');
  }
  useVisibleSubscription(levelFeed, listener);
}

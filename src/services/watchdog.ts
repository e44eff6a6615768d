import {getMonotonicTimeMs} from './clock';

export interface Watchdog {
  restart(): void;
  stop(): void;
}

/**
 * Calls `onTimeout` once `timeoutMs` pass without a restart. A restart only moves the deadline,
 * because replacing the timer would cost two native calls for every camera frame.
 */
export function createWatchdog(timeoutMs: number, onTimeout: () => void): Watchdog {
  let deadlineMs = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDeadline(): void {
    const remainingMs = deadlineMs - getMonotonicTimeMs();
    if (remainingMs > 0) {
      timer = setTimeout(checkDeadline, remainingMs);
    } else {
      timer = undefined;
      onTimeout();
    }
  }

  return {
    restart() {
      deadlineMs = getMonotonicTimeMs() + timeoutMs;
      timer ??= setTimeout(checkDeadline, timeoutMs);
    },
    stop() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}

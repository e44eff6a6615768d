// React Native provides this global but ships no type for it.
declare const performance: {now(): number};

/** Milliseconds on a clock that a change of the system time does not move. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}

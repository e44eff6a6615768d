/** A script that replays a recording sets the rate itself, and no repeat falls between its calls. */
const REPEAT_DELAY_MS = 100;

export interface SampleTimer {
  start(): void;
  stop(): void;
  /** Emits a sample synchronously and defers the next one. Does nothing while stopped. */
  emitNow(): void;
}

/** Calls `emitSample` at a simulated sensor's rate. */
export function createSampleTimer(rateHz: number, emitSample: () => void): SampleTimer {
  let timer: ReturnType<typeof setInterval> | undefined;
  let repeatStartMs = 0;

  function repeatSample(): void {
    if (performance.now() >= repeatStartMs) {
      emitSample();
    }
  }

  return {
    start() {
      timer ??= setInterval(repeatSample, 1000 / rateHz);
    },
    stop() {
      clearInterval(timer);
      timer = undefined;
    },
    emitNow() {
      if (timer !== undefined) {
        repeatStartMs = performance.now() + REPEAT_DELAY_MS;
        emitSample();
      }
    },
  };
}

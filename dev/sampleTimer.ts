export interface SampleTimer {
  start(): void;
  stop(): void;
  /** Emits a sample synchronously and restarts the interval. Does nothing while stopped. */
  emitNow(): void;
}

/** Calls `emitSample` at a simulated sensor's rate. */
export function createSampleTimer(rateHz: number, emitSample: () => void): SampleTimer {
  let timer: ReturnType<typeof setInterval> | undefined;

  function start(): void {
    clearInterval(timer);
    timer = setInterval(emitSample, 1000 / rateHz);
  }

  return {
    start,
    stop() {
      clearInterval(timer);
      timer = undefined;
    },
    emitNow() {
      if (timer !== undefined) {
        start();
        emitSample();
      }
    },
  };
}

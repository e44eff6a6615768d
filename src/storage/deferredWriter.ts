export const WRITE_DELAY_MS = 300;

export interface DeferredWriter {
  schedule(): void;
  /** Runs a scheduled write now. */
  flush(): void;
}

/** Coalesces the changes of a slider drag or a knob turn into one write every `WRITE_DELAY_MS`. */
export function createDeferredWriter(write: () => void): DeferredWriter {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function flush(): void {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
      write();
    }
  }

  return {
    schedule() {
      timer ??= setTimeout(flush, WRITE_DELAY_MS);
    },
    flush,
  };
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Maps `start` to 0 and `end` to 1, clamping beyond them. */
export function rescaleToUnit(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

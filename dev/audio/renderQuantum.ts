/** The block size of every AudioWorklet. */
export const RENDER_QUANTUM_FRAMES = 128;

import {z} from 'zod';

const patchSchema = z.object({
  waveform: z.enum(['sawtooth', 'square', 'triangle']),
  brightness: z.enum(['dark', 'warm', 'bright']),
  release: z.enum(['short', 'long']),
});

export type SynthPatch = z.infer<typeof patchSchema>;

export const DEFAULT_PATCH: SynthPatch = {
  waveform: 'sawtooth',
  brightness: 'warm',
  release: 'short',
};

export function encodePatch(patch: SynthPatch): string {
  return btoa(JSON.stringify(patch));
}

/** Like an Audio Unit, the synth ignores a `stateBlob` that it cannot read. */
export function decodePatch(stateBlob: string): SynthPatch {
  try {
    return patchSchema.parse(JSON.parse(atob(stateBlob)));
  } catch {
    return DEFAULT_PATCH;
  }
}

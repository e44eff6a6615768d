import {WaveFile} from 'wavefile';
import {synthesizeGuitarRiff} from '../audio/guitarRiff';
import type {Track} from './track';

export interface Bounce {
  wavFile: Blob;
  /** The SHA-256 of the file, which is equal only for the same samples. */
  checksum: string;
}

async function encodeBounce(channels: Float32Array[], sampleRate: number): Promise<Bounce> {
  const wave = new WaveFile();
  wave.fromScratch(channels.length, sampleRate, '32f', channels);
  const bytes = new Uint8Array(wave.toBuffer());
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return {
    wavFile: new Blob([bytes], {type: 'audio/wav'}),
    checksum: Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join(''),
  };
}

/**
 * Renders the guitar riff offline through the track's own instance, with its automation. It goes
 * one second at a time, so that the panel and the sensor keep writing to the unit meanwhile.
 */
export async function bounceTrack(
  track: Track,
  onProgress?: (fraction: number) => void,
): Promise<Bounce> {
  const {sampleRate} = track.node.context;
  const input = synthesizeGuitarRiff(sampleRate);
  const channels = [new Float32Array(input.length), new Float32Array(input.length)];
  await track.renderer.setOffline(true);
  for (let start = 0; start < input.length; start += sampleRate) {
    onProgress?.(start / input.length);
    const outputs = await track.renderer.renderOffline(input.slice(start, start + sampleRate));
    outputs.forEach((output, channel) => channels[channel].set(output, start));
  }
  await track.renderer.setOffline(false);
  return encodeBounce(channels, sampleRate);
}

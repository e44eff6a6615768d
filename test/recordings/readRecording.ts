import {readFileSync} from 'node:fs';
import {WaveFile} from 'wavefile';
import {getRecordingPath} from './recordingPath';

/** Reads a mono, integer PCM WAV file at its own sample rate. */
export function readRecording(relativePath: string) {
  const file = new WaveFile(readFileSync(getRecordingPath(relativePath)));
  const fullScale = 2 ** (Number(file.bitDepth) - 1);
  return Float32Array.from(file.getSamples(true), sample => sample / fullScale);
}

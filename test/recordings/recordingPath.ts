import path from 'node:path';

export function getRecordingPath(relativePath: string) {
  const directory = process.env.TEYURA_RECORDINGS_DIR;
  if (!directory) {
    throw new Error('TEYURA_RECORDINGS_DIR is not set. docs/testing.md lists the expected files.');
  }
  return path.resolve(directory, relativePath);
}

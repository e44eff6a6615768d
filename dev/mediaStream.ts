/**
 * Opens a microphone or a camera, and releases it when `signal` aborts. Rejects if `signal` aborts
 * while the browser's permission prompt is showing.
 */
export async function openMediaStream(
  constraints: MediaStreamConstraints,
  signal: AbortSignal,
): Promise<MediaStream> {
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  const stopTracks = (): void => stream.getTracks().forEach(track => track.stop());
  if (signal.aborted) {
    stopTracks();
    throw new DOMException('The capture was cancelled before the device opened.', 'AbortError');
  }
  signal.addEventListener('abort', stopTracks);
  return stream;
}

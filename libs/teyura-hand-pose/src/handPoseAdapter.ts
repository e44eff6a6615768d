import type {
  CameraOutput,
  CameraSession,
  CameraSessionConnection,
} from 'react-native-vision-camera';
import type {HandPoseModule} from '@/native/HandPoseModule';
import {createEventSource} from '@/services/eventSource';
import type {HandObservation, InterfaceOrientation} from '@/types/gesture';
import type {CameraPosition} from '@/types/settings';
import {convertToObservation} from './geometry';
import type {HandDetection, HandPoseCamera} from './HandPoseCamera.nitro';

/** The session selects the nearest rate that the camera supports. */
const TARGET_FPS = 60;

interface HandPoseDependencies {
  native: Pick<HandPoseCamera, 'createDetectorOutput' | 'setPreviewOrientation'>;
  previewOutput: CameraOutput;
  createSession(): Promise<CameraSession>;
  getInterfaceOrientation(): InterfaceOrientation;
}

/** The state of one `start` call, until the next `start` or `stop` supersedes it. */
interface CaptureRequest {
  phase: 'configuring' | 'starting' | 'running' | 'restarting';
  previewOrientation?: InterfaceOrientation;
  resolveStart(): void;
  rejectStart(error: Error): void;
}

export function createHandPoseAdapter(dependencies: HandPoseDependencies): HandPoseModule {
  const {native, previewOutput, createSession, getInterfaceOrientation} = dependencies;
  const observations = createEventSource<HandObservation>();
  const detectorOutput = native.createDetectorOutput(handleDetection);
  let sessionPromise: Promise<CameraSession> | undefined;
  let session: CameraSession | undefined;
  let activeRequest: CaptureRequest | undefined;

  function handleDetection(detection: HandDetection): void {
    if (!activeRequest || activeRequest.phase === 'configuring') {
      return;
    }
    // Only a frame proves that the camera opened. AVCaptureSession reports a failed start through
    // its error notification, which can arrive seconds after the session's `start` has resolved.
    if (activeRequest.phase !== 'running') {
      activeRequest.phase = 'running';
      activeRequest.resolveStart();
    }
    const orientation = getInterfaceOrientation();
    // vision-camera rotates its preview only when the device moves. It misses the rotation that
    // follows the release of the rotation lock, which would leave the skeleton off the hand.
    if (orientation !== activeRequest.previewOrientation) {
      activeRequest.previewOrientation = orientation;
      native.setPreviewOrientation(previewOutput, orientation);
    }
    observations.emit(convertToObservation(detection, orientation));
  }

  function handleSessionError(error: Error): void {
    if (activeRequest?.phase === 'starting') {
      failRequest(activeRequest, error);
    } else if (activeRequest?.phase === 'running') {
      // A runtime error, such as a media services reset, stops the session. Requiring a frame
      // between restarts prevents a loop when the camera keeps failing.
      activeRequest.phase = 'restarting';
      session?.start();
    }
  }

  // vision-camera skips `stop` for a session that is not running, and iOS resumes an interrupted
  // session by itself. A foot switch that ends Camera mode in the background would leave it on.
  function handleSessionStarted(): void {
    if (!activeRequest) {
      session?.stop();
    }
  }

  async function openSession(): Promise<CameraSession> {
    session = await createSession();
    session.addOnErrorListener(handleSessionError);
    session.addOnStartedListener(handleSessionStarted);
    return session;
  }

  function createConnection(camera: CameraPosition): CameraSessionConnection {
    return {
      input: camera,
      outputs: [
        {output: previewOutput, mirrorMode: camera === 'front' ? 'on' : 'off'},
        {output: detectorOutput, mirrorMode: 'off'},
      ],
      constraints: [{fps: TARGET_FPS}, {resolutionBias: detectorOutput}],
    };
  }

  async function runRequest(request: CaptureRequest, camera: CameraPosition): Promise<void> {
    sessionPromise ??= openSession();
    const openedSession = await sessionPromise;
    if (request !== activeRequest) {
      return;
    }
    // No session options are passed: each of them would change the audio session.
    await openedSession.configure([createConnection(camera)]);
    if (request !== activeRequest) {
      return;
    }
    request.phase = 'starting';
    await openedSession.start();
  }

  function failRequest(request: CaptureRequest, error: Error): void {
    if (request === activeRequest) {
      request.rejectStart(error);
      stop();
    }
  }

  function replaceRequest(request: CaptureRequest | undefined): void {
    activeRequest?.resolveStart();
    activeRequest = request;
  }

  function stop(): void {
    replaceRequest(undefined);
    // The session runs its calls on a serial queue, so this follows any start that is in progress.
    session?.stop();
  }

  return {
    start: camera =>
      new Promise((resolveStart, rejectStart) => {
        const request: CaptureRequest = {phase: 'configuring', resolveStart, rejectStart};
        replaceRequest(request);
        runRequest(request, camera).catch(error => failRequest(request, error));
      }),
    stop,
    onObservation: observations.subscribe,
  };
}

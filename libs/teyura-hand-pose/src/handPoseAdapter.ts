import type {
  CameraOutput,
  CameraSession,
  CameraSessionConnection,
} from 'react-native-vision-camera';
import type {HandPoseModule} from '@/native/HandPoseModule';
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
  isConfigured: boolean;
  hasDeliveredFrame: boolean;
  previewOrientation?: InterfaceOrientation;
  sessionError?: Error;
}

export function createHandPoseAdapter(dependencies: HandPoseDependencies): HandPoseModule {
  const {native, previewOutput, createSession, getInterfaceOrientation} = dependencies;
  const listeners = new Set<(observation: HandObservation) => void>();
  const detectorOutput = native.createDetectorOutput(handleDetection);
  let sessionPromise: Promise<CameraSession> | undefined;
  let session: CameraSession | undefined;
  let activeRequest: CaptureRequest | undefined;

  function handleDetection(detection: HandDetection): void {
    if (!activeRequest?.isConfigured) {
      return;
    }
    activeRequest.hasDeliveredFrame = true;
    const orientation = getInterfaceOrientation();
    // vision-camera rotates its preview only when the device moves. It misses the rotation that
    // follows the release of the rotation lock, which would leave the skeleton off the hand.
    if (orientation !== activeRequest.previewOrientation) {
      activeRequest.previewOrientation = orientation;
      native.setPreviewOrientation(previewOutput, orientation);
    }
    const observation = convertToObservation(detection, orientation);
    listeners.forEach(listener => listener(observation));
  }

  function handleSessionError(error: Error): void {
    if (!activeRequest) {
      return;
    }
    activeRequest.sessionError = error;
    // A runtime error, such as a media services reset, stops the session. Requiring a frame between
    // restarts prevents a loop when the camera keeps failing.
    if (activeRequest.hasDeliveredFrame) {
      activeRequest.hasDeliveredFrame = false;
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
    request.isConfigured = true;
    await openedSession.start();
    // AVCaptureSession reports a failed start only through its error notification.
    if (request.sessionError && !openedSession.isRunning) {
      throw request.sessionError;
    }
  }

  function stop(): void {
    activeRequest = undefined;
    // The session runs its calls on a serial queue, so this follows any start that is in progress.
    session?.stop();
  }

  return {
    async start(camera) {
      const request: CaptureRequest = {isConfigured: false, hasDeliveredFrame: false};
      activeRequest = request;
      try {
        await runRequest(request, camera);
      } catch (error) {
        if (request === activeRequest) {
          stop();
          throw error;
        }
      }
    },
    stop,
    onObservation(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

import {createStore, type StoreApi} from 'zustand/vanilla';
import {HAND_LOST_TIMEOUT_MS, MIN_HAND_RANGE_SPAN} from '@/config/limits';
import type {HandPoseModule} from '@/native/HandPoseModule';
import {createGestureFrame, getHandAxes} from '@/services/gesture/gestureFrame';
import type {FrameSize} from '@/services/gesture/handJoints';
import {createHandSelector} from '@/services/gesture/handSelector';
import {createWatchdog} from '@/services/watchdog';
import type {Subscribe} from '@/types/events';
import type {AxisValues, GestureFrame, HandObservation, HandRange} from '@/types/gesture';
import type {CameraStore} from './cameraStore';
import type {SettingsStore} from './settingsStore';

export type HandCaptureResult = 'saved' | 'noHand' | 'rangeTooNarrow';

export interface HandState {
  /** The running camera has shown no usable hand for 1.5 s. */
  isHandLost: boolean;
  /** In pixels, as the preview shows the frame. null until the first frame. */
  frameSize: FrameSize | null;
  /**
   * Every frame at the camera's rate, outside the state so that nothing renders. null means that
   * frames have stopped.
   */
  onFrame: Subscribe<GestureFrame | null>;
  /** Sets one end of the hand range from the hand in view. */
  captureHandRange(end: keyof HandRange): HandCaptureResult;
}

export type HandStore = StoreApi<HandState>;

export interface HandStoreOptions {
  handPose: HandPoseModule;
  camera: CameraStore;
  settings: SettingsStore;
  applyAxes(axes: AxisValues): void;
}

export function createHandStore(options: HandStoreOptions): HandStore {
  const {handPose, camera, settings, applyAxes} = options;
  const frameStream = createStore<GestureFrame | null>(() => null);
  let selectHand = createHandSelector();

  const store = createStore<HandState>(() => ({
    isHandLost: false,
    frameSize: null,
    onFrame: frameStream.subscribe,
    captureHandRange(end) {
      const openness = frameStream.getState()?.openness ?? null;
      if (openness === null) {
        return 'noHand';
      }
      const handRange = {...settings.getState().settings.handRange, [end]: openness};
      if (handRange.open - handRange.closed < MIN_HAND_RANGE_SPAN) {
        return 'rangeTooNarrow';
      }
      settings.getState().updateSettings({handRange});
      return 'saved';
    },
  }));

  // A timer rather than a count of empty frames, because frames may stop altogether.
  const handLostWatchdog = createWatchdog(HAND_LOST_TIMEOUT_MS, () => {
    frameStream.setState(null, true);
    store.setState({isHandLost: true});
  });

  function handleObservation(observation: HandObservation): void {
    if (camera.getState().status === 'off') {
      return;
    }
    const {confidenceMin, handRange} = settings.getState().settings;
    const frame = createGestureFrame(observation, selectHand(observation, confidenceMin));
    const {isHandLost, frameSize} = store.getState();
    if (frame.handFound) {
      applyAxes(getHandAxes(frame, handRange));
      handLostWatchdog.restart();
      if (isHandLost) {
        store.setState({isHandLost: false});
      }
    }
    const {width, height} = observation;
    if (width > 0 && height > 0 && (frameSize?.width !== width || frameSize.height !== height)) {
      store.setState({frameSize: {width, height}});
    }
    frameStream.setState(frame, true);
  }

  handPose.onObservation(handleObservation);
  camera.subscribe(({status}, previous) => {
    if (status === previous.status) {
      return;
    }
    if (status === 'running') {
      handLostWatchdog.restart();
    } else {
      handLostWatchdog.stop();
      selectHand = createHandSelector();
      frameStream.setState(null, true);
      store.setState({isHandLost: false});
    }
  });
  return store;
}

import {createStore, type StoreApi} from 'zustand/vanilla';
import type {HandPoseModule} from '@/native/HandPoseModule';
import type {SystemModule} from '@/native/SystemModule';
import type {CameraPosition} from '@/types/settings';
import {observeSetting, type SettingsStore} from './settingsStore';
import {observeControlMode, type SoundStore} from './soundStore';

export type CameraStatus = 'off' | 'starting' | 'running' | 'denied' | 'failed';

export interface CameraState {
  status: CameraStatus;
  /** The hand range is being set, which runs the camera in any mode. */
  isCalibrating: boolean;
  setCalibrating(isCalibrating: boolean): void;
  /** Starts again after `denied` or `failed`. */
  retryCamera(): void;
}

export type CameraStore = StoreApi<CameraState>;

export interface CameraStoreOptions {
  handPose: HandPoseModule;
  system: SystemModule;
  settings: SettingsStore;
  sound: SoundStore;
}

export function createCameraStore(options: CameraStoreOptions): CameraStore {
  const {handPose, system, settings, sound} = options;
  let requestedCamera: CameraPosition | null = null;
  let latestRequestId = 0;

  const store = createStore<CameraState>((set, get) => ({
    status: 'off',
    isCalibrating: false,
    setCalibrating(isCalibrating) {
      set({isCalibrating});
      updateCamera();
    },
    retryCamera() {
      const {status} = get();
      if (requestedCamera && (status === 'denied' || status === 'failed')) {
        startCamera(requestedCamera);
      }
    },
  }));

  async function openCamera(camera: CameraPosition, requestId: number): Promise<CameraStatus> {
    let permission = system.getPermission('camera');
    if (permission === 'undetermined') {
      permission = await system.requestPermission('camera');
    }
    if (permission !== 'granted') {
      return 'denied';
    }
    // Camera mode may have ended while the permission prompt was showing.
    if (requestId !== latestRequestId) {
      return 'off';
    }
    await handPose.start(camera);
    return 'running';
  }

  async function startCamera(camera: CameraPosition): Promise<void> {
    const requestId = ++latestRequestId;
    store.setState({status: 'starting'});
    const status = await openCamera(camera, requestId).catch((): CameraStatus => 'failed');
    if (requestId === latestRequestId) {
      store.setState({status});
    }
  }

  function updateCamera(): void {
    const isNeeded =
      sound.getState().sound.controlMode === 'camera' || store.getState().isCalibrating;
    const camera = isNeeded ? settings.getState().settings.camera : null;
    if (camera === requestedCamera) {
      return;
    }
    requestedCamera = camera;
    if (camera) {
      startCamera(camera);
    } else {
      latestRequestId++;
      handPose.stop();
      store.setState({status: 'off'});
    }
  }

  observeControlMode(sound, updateCamera);
  observeSetting(settings, 'camera', updateCamera);
  system.onAppStateChange(appState => {
    if (appState === 'active') {
      store.getState().retryCamera();
    }
  });
  return store;
}

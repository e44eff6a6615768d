import {createFakeAudioBridge} from './audioBridge';
import {createMemoryStorage} from './memoryStorage';
import {createFakePluginHost} from './pluginHost';
import {createFakeHandPose, createFakeMotion} from './sensors';
import {createFakeSystem} from './system';

export function createFakeAppModules(storage = createMemoryStorage()) {
  return {
    audio: createFakeAudioBridge(),
    handPose: createFakeHandPose(),
    motion: createFakeMotion(),
    system: createFakeSystem(),
    storage,
    CameraPreview: () => null,
    InstrumentPanel: () => null,
    guideUrl: 'http://localhost/guide',
  };
}

export function createFakeExtensionModules(storage = createMemoryStorage()) {
  return {host: createFakePluginHost(), motion: createFakeMotion(), storage};
}

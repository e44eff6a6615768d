import {AppRegistry} from 'react-native';
import {createAudioBridge, InstrumentPanel} from 'teyura-audio';
import {createCameraModules} from 'teyura-hand-pose';
import {createMotionModule} from 'teyura-motion';
import {createSharedStorage} from 'teyura-storage';
import {createSystemModule, getGuideUrl} from 'teyura-system';
import {createApp} from './App';
import {name as appName} from './app.json';

const system = createSystemModule();
const {handPose, CameraPreview} = createCameraModules(system);

const App = createApp({
  audio: createAudioBridge(),
  handPose,
  motion: createMotionModule(),
  system,
  storage: createSharedStorage(),
  CameraPreview,
  InstrumentPanel,
  guideUrl: getGuideUrl(),
});

AppRegistry.registerComponent(appName, () => App);

/* global ErrorUtils */
import {AppRegistry} from 'react-native';
import {createPluginHost} from 'teyura-extension';
import {createMotionModule} from 'teyura-motion';
import {createSharedStorage} from 'teyura-storage';
import {createExtension} from './src/extension/createExtension';

// All instances share this runtime, and React Native stops it after a fatal error.
const reportError = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler(error => reportError(error, false));

const Extension = createExtension({
  host: createPluginHost(),
  motion: createMotionModule(),
  storage: createSharedStorage(),
});

AppRegistry.registerComponent('TeyuraEffect', () => Extension);

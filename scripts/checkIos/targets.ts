export interface Target {
  /** The name of the Xcode target, and of its directory in ios/. */
  name: string;
  entryFile: string;
  /** The native code loads `<bundleName>.jsbundle`. */
  bundleName: string;
  /** Path prefixes of modules that must stay out of the bundle. */
  forbiddenModules: string[];
  maxBytecodeBytes?: number;
  /** Info.plist keys that each language must translate. */
  localizedKeys: string[];
}

const DEVELOPMENT_MODULES = ['dev/', 'test/'];

export const APP_TARGET: Target = {
  name: 'Teyura',
  entryFile: 'index.js',
  bundleName: 'main',
  forbiddenModules: DEVELOPMENT_MODULES,
  localizedKeys: [
    'CFBundleDisplayName',
    'NSBluetoothAlwaysUsageDescription',
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
  ],
};

export const EXTENSION_TARGET: Target = {
  name: 'TeyuraEffect',
  entryFile: 'index.extension.js',
  bundleName: 'panel',
  forbiddenModules: [
    ...DEVELOPMENT_MODULES,
    'libs/teyura-hand-pose/',
    'node_modules/@gorhom/bottom-sheet/',
    'node_modules/@react-navigation/',
    'node_modules/react-native-screens/',
    'node_modules/react-native-vision-camera/',
    'src/navigation/',
    'src/screens/',
  ],
  maxBytecodeBytes: 4_000_000,
  localizedKeys: ['CFBundleDisplayName', 'NSMotionUsageDescription'],
};

export const TARGETS = [APP_TARGET, EXTENSION_TARGET];

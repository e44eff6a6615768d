import type {AppState, Linking} from 'react-native';
import type {PermissionStatus, SystemModule} from '@/native/SystemModule';
import type {InterfaceOrientation} from '@/types/gesture';
import type {Spec} from './NativeTeyuraSystem';

interface SystemDependencies {
  native: Spec;
  appState: Pick<typeof AppState, 'addEventListener'>;
  linking: Pick<typeof Linking, 'openSettings' | 'openURL'>;
}

export function createSystemAdapter({native, appState, linking}: SystemDependencies): SystemModule {
  return {
    getAppVersion: () => native.getInfoString('CFBundleShortVersionString'),
    getPreferredLanguages: () => native.getPreferredLanguages(),
    getInterfaceOrientation: () => native.getInterfaceOrientation() as InterfaceOrientation,
    getPermission: kind => native.getPermission(kind) as PermissionStatus,
    async requestPermission(kind) {
      const isGranted = await native.requestPermission(kind);
      return isGranted ? 'granted' : 'denied';
    },
    openSystemSettings: () => linking.openSettings(),
    isOnline: () => native.isOnline(),
    openUrl: url => linking.openURL(url),
    setKeepAwake: enabled => native.setKeepAwake(enabled),
    setRotationLocked: locked => native.setRotationLocked(locked),
    async runBackgroundTask(task) {
      const taskId = native.beginBackgroundTask();
      try {
        await task();
      } finally {
        native.endBackgroundTask(taskId);
      }
    },
    onAppStateChange(listener) {
      const subscription = appState.addEventListener('change', state =>
        listener(state === 'active' ? 'active' : 'inactive'),
      );
      return () => subscription.remove();
    },
  };
}

/** TEYURA_GUIDE_ADDRESS has no scheme, because an xcconfig file reads `//` as a comment. */
export function readGuideUrl(native: Pick<Spec, 'getInfoString'>): string | null {
  const address = native.getInfoString('TeyuraGuideAddress');
  return address === '' ? null : `https://${address}`;
}

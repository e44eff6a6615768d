import {createEventSource} from '@/services/eventSource';

export function createFakeSystem() {
  const permissions = {microphone: 'granted', camera: 'granted'};
  const appStateChange = createEventSource();
  return {
    permissions,
    events: {appStateChange},
    getAppVersion: () => '1.2.3',
    getPreferredLanguages: jest.fn(() => ['en-US']),
    getInterfaceOrientation: jest.fn(() => 'portrait'),
    getPermission: kind => permissions[kind],
    requestPermission: jest.fn(async kind => (permissions[kind] = 'granted')),
    openSystemSettings: jest.fn(),
    isOnline: jest.fn(async () => true),
    openUrl: jest.fn(async () => {}),
    setKeepAwake: jest.fn(),
    setRotationLocked: jest.fn(),
    runBackgroundTask: jest.fn(task => task()),
    onAppStateChange: appStateChange.subscribe,
  };
}

import {createStore, type StoreApi} from 'zustand/vanilla';
import type {PermissionKind, PermissionStatus, SystemModule} from '@/native/SystemModule';
import {createEventSource} from '@/services/eventSource';
import type {InterfaceOrientation} from '@/types/gesture';
import {version} from '../../package.json';
import {subscribeToFault, type FaultStore} from '../faults';

/** What the app has asked of the operating system. */
export interface SystemRequests {
  isKeptAwake: boolean;
  isRotationLocked: boolean;
  isSettingsRequested: boolean;
}

export interface RigSystem {
  module: SystemModule;
  requests: StoreApi<SystemRequests>;
  /** Sends the app to the background and back to the foreground. */
  cycleAppState(): void;
}

export function createRigSystem(
  faults: FaultStore,
  getInterfaceOrientation: () => InterfaceOrientation,
): RigSystem {
  const appState = createEventSource<'active' | 'inactive'>();
  const requests = createStore<SystemRequests>(() => ({
    isKeptAwake: false,
    isRotationLocked: false,
    isSettingsRequested: false,
  }));

  function getPermission(kind: PermissionKind): PermissionStatus {
    return faults.getState()[`${kind}Denied`] ? 'denied' : 'granted';
  }

  function cycleAppState(): void {
    requests.setState({isSettingsRequested: false});
    appState.emit('inactive');
    appState.emit('active');
  }

  // A permission is changed in the system's settings, so the app leaves the foreground for it.
  subscribeToFault(faults, 'microphoneDenied', cycleAppState);
  subscribeToFault(faults, 'cameraDenied', cycleAppState);
  document.addEventListener('visibilitychange', () =>
    appState.emit(document.hidden ? 'inactive' : 'active'),
  );

  const module: SystemModule = {
    getAppVersion: () => version,
    getPreferredLanguages: () => [...navigator.languages],
    getInterfaceOrientation,
    getPermission,
    requestPermission: async kind => getPermission(kind),
    openSystemSettings: () => requests.setState({isSettingsRequested: true}),
    // The guide is on localhost, so the computer's own connection is irrelevant.
    isOnline: async () => !faults.getState().offline,
    async openUrl(url) {
      window.open(url, '_blank', 'noopener');
    },
    setKeepAwake: isKeptAwake => requests.setState({isKeptAwake}),
    setRotationLocked: isRotationLocked => requests.setState({isRotationLocked}),
    runBackgroundTask: task => task(),
    onAppStateChange: appState.subscribe,
  };
  return {module, requests, cycleAppState};
}

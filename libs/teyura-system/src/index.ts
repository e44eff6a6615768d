import {AppState, Linking} from 'react-native';
import type {SystemModule} from '@/native/SystemModule';
import NativeTeyuraSystem from './NativeTeyuraSystem';
import {createSystemAdapter, readGuideUrl} from './systemAdapter';

export function createSystemModule(): SystemModule {
  return createSystemAdapter({native: NativeTeyuraSystem, appState: AppState, linking: Linking});
}

export function getGuideUrl(): string | null {
  return readGuideUrl(NativeTeyuraSystem);
}

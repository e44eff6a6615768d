import type {PermissionStatus} from '@/native/SystemModule';
import type {InstrumentStatus} from '@/store/instrumentStore';
import {INSTRUMENT_INPUT_ID, type AudioRoute} from '@/types/audio';

export type AudioNotice =
  | 'failed'
  | 'interrupted'
  | 'microphoneDenied'
  | 'noInput'
  | 'instrumentEmpty'
  | 'instrumentLoadFailed'
  | 'instrumentUnavailable'
  | 'instrumentCrashed'
  | 'fallbackMuted'
  | 'fallback'
  | 'speakerMuted'
  | 'monitoringOff';

interface AudioStatus {
  route: AudioRoute;
  microphonePermission: PermissionStatus;
  instrumentStatus: InstrumentStatus;
  inputSource: string;
  monitoring: boolean;
}

const INSTRUMENT_NOTICES: Record<InstrumentStatus, AudioNotice | null> = {
  empty: 'instrumentEmpty',
  loading: null,
  loaded: null,
  loadFailed: 'instrumentLoadFailed',
  unavailable: 'instrumentUnavailable',
  crashed: 'instrumentCrashed',
};

function getLiveInputNotice({
  route,
  microphonePermission,
  monitoring,
}: AudioStatus): AudioNotice | null {
  if (microphonePermission === 'denied') {
    return 'microphoneDenied';
  }
  if (route.activeInputId === null) {
    return route.engineState === 'running' ? 'noInput' : null;
  }
  if (route.howlGuard !== null) {
    return route.isFallback || route.howlGuard === 'fallback' ? 'fallbackMuted' : 'speakerMuted';
  }
  if (route.isFallback) {
    return 'fallback';
  }
  return monitoring ? null : 'monitoringOff';
}

/** The most urgent reason why the player does not hear the expected input, or null if none. */
export function getAudioNotice(status: AudioStatus): AudioNotice | null {
  const {route, instrumentStatus, inputSource} = status;
  if (route.engineState === 'failed' || route.engineState === 'interrupted') {
    return route.engineState;
  }
  const instrumentNotice = INSTRUMENT_NOTICES[instrumentStatus];
  if (inputSource === INSTRUMENT_INPUT_ID) {
    return instrumentNotice;
  }
  const isInstrumentLost = instrumentStatus === 'unavailable' || instrumentStatus === 'crashed';
  return getLiveInputNotice(status) ?? (isInstrumentLost ? instrumentNotice : null);
}

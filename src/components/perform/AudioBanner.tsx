import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, type BannerTone} from '@/components/ui/Banner';
import type {IconName} from '@/components/ui/Icon';
import {useAudioStore, useInstrumentStore, useSettingsStore} from '@/hooks/useStores';
import {getAudioNotice, type AudioNotice} from './audioNotice';

interface NoticePresentation {
  tone: BannerTone;
  icon: IconName;
  action: 'resume' | 'listen' | 'openSources' | 'monitor';
}

const PRESENTATIONS: Record<AudioNotice, NoticePresentation> = {
  failed: {tone: 'danger', icon: 'alert-triangle', action: 'resume'},
  interrupted: {tone: 'warning', icon: 'pause-circle', action: 'resume'},
  microphoneDenied: {tone: 'warning', icon: 'mic-off', action: 'openSources'},
  noInput: {tone: 'warning', icon: 'mic-off', action: 'openSources'},
  instrumentEmpty: {tone: 'warning', icon: 'music', action: 'openSources'},
  instrumentLoadFailed: {tone: 'danger', icon: 'alert-triangle', action: 'openSources'},
  instrumentUnavailable: {tone: 'warning', icon: 'music', action: 'openSources'},
  instrumentCrashed: {tone: 'danger', icon: 'alert-triangle', action: 'openSources'},
  fallbackMuted: {tone: 'danger', icon: 'zap-off', action: 'listen'},
  fallback: {tone: 'warning', icon: 'zap-off', action: 'openSources'},
  speakerMuted: {tone: 'warning', icon: 'headphones', action: 'listen'},
  monitoringOff: {tone: 'info', icon: 'volume-x', action: 'monitor'},
};

export function AudioBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {route, microphonePermission, resumeAudio, overrideHowlGuard} = useAudioStore(
    state => state,
  );
  const instrumentStatus = useInstrumentStore(state => state.status);
  const inputSource = useSettingsStore(state => state.settings.inputSource);
  const monitoring = useSettingsStore(state => state.settings.monitoring);
  const updateSettings = useSettingsStore(state => state.updateSettings);

  const notice = getAudioNotice({
    route,
    microphonePermission,
    instrumentStatus,
    inputSource,
    monitoring,
  });
  if (notice === null) {
    return null;
  }
  const {tone, icon, action} = PRESENTATIONS[notice];
  const handlers = {
    resume: resumeAudio,
    listen: overrideHowlGuard,
    openSources: () => navigation.navigate('sources'),
    monitor: () => updateSettings({monitoring: true}),
  };
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={t(`perform.banners.${notice}.title`)}
      message={t(`perform.banners.${notice}.message`)}
      action={{label: t(`perform.banners.actions.${action}`), onPress: handlers[action]}}
      testID={`banner-${notice}`}
    />
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AudioBanner} from '@/components/perform/AudioBanner';
import {Banner} from '@/components/ui/Banner';
import {useIsVisible} from '@/hooks/useIsVisible';
import {useAudioStore, useModules} from '@/hooks/useStores';

/** The causes of silence that no row of the Sources screen can remove. */
export function SourcesBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {system} = useModules();
  const isVisible = useIsVisible();
  const isDenied = useAudioStore(state => state.microphonePermission === 'denied');
  const {engineState, howlGuard} = useAudioStore(state => state.route);

  if (isDenied) {
    return (
      <Banner
        tone="warning"
        icon="mic-off"
        title={t('sources.microphoneDenied.title')}
        message={t('sources.microphoneDenied.message')}
        action={{label: t('common.openSystemSettings'), onPress: () => system.openSystemSettings()}}
        testID="microphone-denied"
      />
    );
  }
  const isSilenced =
    engineState === 'failed' || engineState === 'interrupted' || howlGuard !== null;
  return isSilenced && isVisible ? <AudioBanner /> : null;
}

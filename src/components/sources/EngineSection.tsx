import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingSegments} from '@/components/settings/SettingSegments';
import {Row} from '@/components/ui/Row';
import {Section} from '@/components/ui/Section';
import {ValueText} from '@/components/ui/ValueText';
import {useAudioStore, useSettingsStore} from '@/hooks/useStores';
import {useFormatters} from '@/i18n/useFormatters';
import {BUFFER_FRAME_OPTIONS} from '@/types/audio';

export function EngineSection(): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {engineState, sampleRate, bufferFrames} = useAudioStore(state => state.route);
  const requestedFrames = useSettingsStore(state => state.settings.bufferFrames);
  const isRunning = engineState === 'running';

  return (
    <Section title={t('sources.engine.title')}>
      <SettingSegments
        name="bufferFrames"
        label={t('sources.engine.bufferSize')}
        description={t('sources.engine.bufferSizeHint')}
        options={BUFFER_FRAME_OPTIONS}
        formatOption={formatNumber}
      />
      <Row
        accessible
        label={t('sources.engine.grantedBuffer')}
        description={
          isRunning && bufferFrames !== requestedFrames
            ? t('sources.engine.bufferDiffers')
            : undefined
        }
        trailing={
          <ValueText testID="granted-buffer">
            {isRunning
              ? t('sources.engine.frames', {frames: bufferFrames})
              : t('sources.engine.stopped')}
          </ValueText>
        }
      />
      <Row
        accessible
        label={t('sources.engine.sampleRate')}
        trailing={
          <ValueText testID="sample-rate">
            {isRunning ? `${formatNumber(sampleRate)} Hz` : t('sources.engine.stopped')}
          </ValueText>
        }
      />
    </Section>
  );
}

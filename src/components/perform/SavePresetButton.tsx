import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/ui/Button';
import {usePresetStore, useSoundStore} from '@/hooks/useStores';
import {COMPACT_FONT_SCALE} from '@/theme/metrics';
import type {PresetContent} from '@/types/sound';
import {PresetNameDialog} from './PresetNameDialog';

export function SavePresetButton({hasLabel = true}: {hasLabel?: boolean}): ReactElement {
  const {t} = useTranslation();
  const capturePreset = useSoundStore(state => state.capturePreset);
  const savePreset = usePresetStore(state => state.savePreset);
  // Captured at the tap: reaching for the keyboard moves the hand and tilts the device.
  const [content, setContent] = useState<PresetContent | null>(null);
  const label = t('perform.preset.save');
  return (
    <>
      <Button
        aria-label={label}
        label={hasLabel ? label : undefined}
        icon="save"
        maxFontScale={COMPACT_FONT_SCALE}
        onPress={() => setContent(capturePreset())}
        testID="save-preset"
      />
      {content && (
        <PresetNameDialog
          title={label}
          onSubmit={name => savePreset(name, content)}
          onClose={() => setContent(null)}
        />
      )}
    </>
  );
}

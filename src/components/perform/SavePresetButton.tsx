import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/ui/Button';
import {useIsTablet} from '@/hooks/useRootSize';
import {COMPACT_FONT_SCALE} from '@/theme/metrics';

export function SavePresetButton({onPress}: {onPress(): void}): ReactElement {
  const {t} = useTranslation();
  const hasLabel = useIsTablet();
  const label = t('perform.preset.save');
  return (
    <Button
      aria-label={label}
      label={hasLabel ? label : undefined}
      icon="save"
      maxFontScale={COMPACT_FONT_SCALE}
      onPress={onPress}
      testID="save-preset"
    />
  );
}

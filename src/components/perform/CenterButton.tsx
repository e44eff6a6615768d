import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {Button} from '@/components/ui/Button';
import {useTiltStore} from '@/hooks/useStores';
import {COMPACT_FONT_SCALE} from '@/theme/metrics';

interface CenterButtonProps {
  hasLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CenterButton({hasLabel = true, style}: CenterButtonProps): ReactElement {
  const {t} = useTranslation();
  const calibrateCenter = useTiltStore(state => state.calibrateCenter);
  const label = t('perform.tilt.center');
  return (
    <Button
      aria-label={label}
      accessibilityHint={t('perform.tilt.centerHint')}
      label={hasLabel ? label : undefined}
      icon="crosshair"
      maxFontScale={COMPACT_FONT_SCALE}
      onPress={calibrateCenter}
      testID="tilt-center"
      style={style}
    />
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {Button} from '@/components/ui/Button';
import {useSoundStore} from '@/hooks/useStores';
import {COMPACT_FONT_SCALE} from '@/theme/metrics';

interface HoldButtonProps {
  hasLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function HoldButton({hasLabel = true, style}: HoldButtonProps): ReactElement {
  const {t} = useTranslation();
  const isHeld = useSoundStore(state => state.isHeld);
  const setHeld = useSoundStore(state => state.setHeld);
  const isModeOff = useSoundStore(state => state.sound.controlMode === 'off');
  const label = t('perform.hold');
  return (
    <Button
      role="switch"
      aria-checked={isHeld}
      aria-label={label}
      label={hasLabel ? label : undefined}
      icon="pause"
      variant={isHeld ? 'engaged' : 'secondary'}
      maxFontScale={COMPACT_FONT_SCALE}
      disabled={isModeOff}
      onPress={() => setHeld(!isHeld)}
      testID="hold"
      style={style}
    />
  );
}

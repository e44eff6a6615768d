import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/ui/Button';
import {useSoundStore} from '@/hooks/useStores';
import {COMPACT_FONT_SCALE} from '@/theme/metrics';

export function BypassButton({hasLabel = true}: {hasLabel?: boolean}): ReactElement {
  const {t} = useTranslation();
  const isBypassed = useSoundStore(state => state.sound.bypass);
  const setBypass = useSoundStore(state => state.setBypass);
  const label = t('perform.bypass');
  return (
    <Button
      role="switch"
      aria-checked={isBypassed}
      aria-label={label}
      label={hasLabel ? label : undefined}
      icon="power"
      variant={isBypassed ? 'engaged' : 'secondary'}
      maxFontScale={COMPACT_FONT_SCALE}
      onPress={() => setBypass(!isBypassed)}
      testID="bypass"
    />
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '@/components/ui/Text';
import {useSoundStore} from '@/hooks/useStores';

export function EffectName(): ReactElement {
  const {t} = useTranslation();
  const effect = useSoundStore(state => state.sound.effect);
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {t(`effects.names.${effect}`)}
    </Text>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/components/ui/Icon';
import {StageMessage} from './StageMessage';

export function MotionUnavailable(): ReactElement {
  const {t} = useTranslation();
  return (
    <StageMessage
      picture={<Icon name="slash" size={28} color="textSecondary" />}
      title={t('perform.tilt.unavailable.title')}
      hint={t('perform.tilt.unavailable.hint')}
      testID="motion-unavailable"
    />
  );
}

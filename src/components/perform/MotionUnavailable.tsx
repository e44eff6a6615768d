import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StageMessage} from './StageMessage';

export function MotionUnavailable(): ReactElement {
  const {t} = useTranslation();
  return (
    <StageMessage
      picture="slash"
      title={t('perform.tilt.unavailable.title')}
      hint={t('perform.tilt.unavailable.hint')}
      testID="motion-unavailable"
    />
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {useColors} from '@/theme/useColors';

export function Spinner({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      // ActivityIndicator does not translate `aria-label` for iOS.
      accessibilityLabel={t('sources.instrument.loading')}
      color={colors.textSecondary}
      style={style}
    />
  );
}

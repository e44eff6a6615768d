import {Feather, type FeatherIconName} from '@react-native-vector-icons/feather/static';
import type {ReactElement} from 'react';
import type {TextColor} from '@/theme/colors';
import {useColors} from '@/theme/useColors';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the control around it carries the label. It keeps its size under large text. */
export function Icon({name, size = 20, color = 'text'}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <Feather name={name} size={size} color={colors[color]} allowFontScaling={false} aria-hidden />
  );
}

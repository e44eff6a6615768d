import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {MIN_TARGET_SIZE} from '@/theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable part: a full-size target with a pressed and a disabled look. */
export function Touchable({style, disabled, ...props}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});

import type {ReactElement, Ref} from 'react';
import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import {useIsPlugin} from '@/hooks/useIsPlugin';
import type {TextColor} from '@/theme/colors';
import {TYPOGRAPHY, type TextVariant} from '@/theme/typography';
import {useColors} from '@/theme/useColors';

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  ref?: Ref<NativeText>;
}

export function Text({variant = 'body', color = 'text', style, ...props}: TextProps): ReactElement {
  const colors = useColors();
  // In an app extension the font scale is 0, so scaled text would vanish.
  const allowFontScaling = !useIsPlugin();
  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(TYPOGRAPHY);

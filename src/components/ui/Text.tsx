import {createContext, useContext, type ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import type {TextColor} from '@/theme/colors';
import {TYPOGRAPHY, type TextVariant} from '@/theme/typography';
import {useColors} from '@/theme/useColors';

export const MAX_FONT_SCALE = 2;

/** False in the plug-in panel, whose size the host fixes. */
export const FontScalingContext = createContext(true);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
}

export function Text({variant = 'body', color = 'text', style, ...props}: TextProps): ReactElement {
  const colors = useColors();
  const allowFontScaling = useContext(FontScalingContext);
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

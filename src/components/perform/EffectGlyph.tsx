import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {TextColor} from '@/theme/colors';
import {useColors} from '@/theme/useColors';
import type {EffectType} from '@/types/effects';
import {createEffectPath} from './effectCurves';

const STROKE_WIDTH = 1.8;

interface EffectGlyphProps {
  effect: EffectType;
  width: number;
  color: TextColor;
}

export const EffectGlyph = memo(function Glyph({
  effect,
  width,
  color,
}: EffectGlyphProps): ReactElement {
  const colors = useColors();
  const size = {width, height: width / 2};
  return (
    <View aria-hidden>
      <Svg {...size}>
        <Path
          d={createEffectPath(effect, size, STROKE_WIDTH)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

import {memo, type ReactElement} from 'react';
import {useAnimatedProps, type SharedValue} from 'react-native-reanimated';
import Svg, {Rect} from 'react-native-svg';
import {useColors} from '@/theme/useColors';
import {AnimatedRect} from './animatedShapes';

interface ReadoutBarProps {
  /** 0 to 1. */
  position: SharedValue<number>;
  width: number;
  height: number;
  color: string;
}

export const ReadoutBar = memo(function Bar({
  position,
  width,
  height,
  color,
}: ReadoutBarProps): ReactElement {
  const colors = useColors();
  // At position 0 a dot remains, so that the bar never looks switched off.
  const fillProps = useAnimatedProps(() => ({width: height + position.get() * (width - height)}));
  return (
    <Svg width={width} height={height} aria-hidden>
      <Rect width={width} height={height} rx={height / 2} fill={colors.border} />
      <AnimatedRect animatedProps={fillProps} height={height} rx={height / 2} fill={color} />
    </Svg>
  );
});

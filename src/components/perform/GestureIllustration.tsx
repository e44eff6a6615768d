import type {ReactElement} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useColors} from '@/theme/useColors';
import {createSkeletonPaths} from './skeletonPaths';

const MAX_HEIGHT = 120;

// prettier-ignore
const OPEN_HAND_POINTS = [
  [60, 92],
  [45, 83], [35, 72], [28, 62], [21, 54],
  [47, 52], [43, 36], [41, 25], [39, 15],
  [59, 49], [59, 31], [59, 19], [59, 8],
  [70, 52], [73, 36], [75, 25], [77, 15],
  [79, 58], [86, 47], [90, 39], [93, 31],
];

const HAND_PATHS = createSkeletonPaths(
  OPEN_HAND_POINTS.map(([x, y]) => ({x, y, confidence: 1})),
  {width: 1, height: 1},
);
const HEIGHT_ARROW = 'M6 22V78M2 27L6 22L10 27M2 73L6 78L10 73';
const TILT_ARROWS =
  'M141 66Q133 46 145 27M139 28L145 27L146 33M219 34Q227 54 215 73M221 72L215 73L214 67';

/** A tracked hand and a tilting phone: the two ways to play. */
export function GestureIllustration({maxHeight}: {maxHeight: number}): ReactElement {
  const colors = useColors();
  return (
    <Svg width="88%" height={Math.min(maxHeight, MAX_HEIGHT)} viewBox="0 0 230 100" aria-hidden>
      <G
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d={HEIGHT_ARROW + TILT_ARROWS + HAND_PATHS.bones} />
        <Path d={HAND_PATHS.joints} stroke={colors.text} strokeWidth={5} />
        <G transform="rotate(16 180 50)">
          <Rect x={158} y={9} width={44} height={82} rx={10} stroke={colors.text} />
          <Path d="M175 16H185" stroke={colors.text} />
          <Circle cx={180} cy={52} r={14} />
          <Circle cx={185} cy={49} r={4.5} fill={colors.text} stroke="none" />
        </G>
      </G>
    </Svg>
  );
}

import {useSafeAreaInsets, type EdgeInsets} from 'react-native-safe-area-context';
import {SPACING, TAB_BAR_THICKNESS} from '@/theme/metrics';
import {useFormFactor, useIsTablet} from './useRootSize';

export interface TabBarPlacement {
  edge: 'left' | 'bottom';
  /** The distance between that edge of the screen and the bar. */
  offset: number;
}

/** A sideways phone has no height to spare, so its tab bar stands at the side. */
export function useTabBarPlacement(): TabBarPlacement {
  const safeArea = useSafeAreaInsets();
  const edge = useFormFactor() === 'phoneLandscape' ? 'left' : 'bottom';
  return {edge, offset: Math.max(safeArea[edge] - SPACING.xs, SPACING.sm)};
}

/** The margins that keep a screen's content clear of the system's bars and the tab bar. */
export function useScreenInsets(): EdgeInsets {
  const safeArea = useSafeAreaInsets();
  const {edge, offset} = useTabBarPlacement();
  const isTablet = useIsTablet();
  const gutter = isTablet ? SPACING.xl : SPACING.lg;
  const gap = isTablet ? SPACING.lg : SPACING.sm;
  return {
    top: safeArea.top + gap,
    bottom: Math.max(safeArea.bottom, gap),
    left: Math.max(safeArea.left, gutter),
    right: Math.max(safeArea.right, gutter),
    [edge]: offset + TAB_BAR_THICKNESS + gap,
  };
}

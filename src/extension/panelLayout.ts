import type {Size} from '@/hooks/useMeasuredSize';
import {useRootSize} from '@/hooks/useRootSize';
import {SPACING} from '@/theme/metrics';

export type Arrangement = 'small' | 'wide' | 'tall' | 'full';

export interface PanelLayout extends Size {
  arrangement: Arrangement;
  /** The panel is too low for the app's own text sizes and margins. */
  isDense: boolean;
  /** Around the panel and between its parts. */
  gap: number;
}

/** The panel scrolls in a host that gives it less. */
const MIN_PANEL_SIZE: Size = {width: 320, height: 180};

/** The first that fits is used, or else `small`. */
const MIN_SIZES: [Arrangement, Size][] = [
  ['full', {width: 1000, height: 690}],
  ['full', {width: 740, height: 930}],
  ['tall', {width: 320, height: 690}],
  ['wide', {width: 640, height: 180}],
  ['tall', {width: 320, height: 480}],
];

const MIN_REGULAR_HEIGHT = 290;

function getGap(arrangement: Arrangement, isDense: boolean): number {
  if (arrangement === 'full') {
    return SPACING.lg;
  }
  return isDense ? SPACING.xs : SPACING.sm;
}

export function usePanelLayout(): PanelLayout {
  const rootSize = useRootSize();
  const width = Math.max(rootSize.width, MIN_PANEL_SIZE.width);
  const height = Math.max(rootSize.height, MIN_PANEL_SIZE.height);
  const arrangement =
    MIN_SIZES.find(([, size]) => width >= size.width && height >= size.height)?.[0] ?? 'small';
  const isDense = height < MIN_REGULAR_HEIGHT;
  return {width, height, arrangement, isDense, gap: getGap(arrangement, isDense)};
}

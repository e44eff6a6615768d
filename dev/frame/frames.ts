import type {EdgeInsets} from 'react-native-safe-area-context';
import type {InterfaceOrientation} from '@/types/gesture';

/** A device's screen, in points. */
export interface Frame {
  label: string;
  width: number;
  height: number;
  cornerRadius: number;
  hasIsland: boolean;
  insets: EdgeInsets;
}

const PHONE = {cornerRadius: 55, hasIsland: true};
const TABLET = {
  cornerRadius: 18,
  hasIsland: false,
  insets: {top: 24, right: 0, bottom: 20, left: 0},
};

export const FRAMES = {
  smallPhone: {
    label: 'iPhone SE',
    width: 375,
    height: 667,
    cornerRadius: 12,
    hasIsland: false,
    insets: {top: 20, right: 0, bottom: 0, left: 0},
  },
  phone: {
    ...PHONE,
    label: 'iPhone 16',
    width: 393,
    height: 852,
    insets: {top: 59, right: 0, bottom: 34, left: 0},
  },
  phoneLandscape: {
    ...PHONE,
    label: 'iPhone 16',
    width: 852,
    height: 393,
    insets: {top: 0, right: 59, bottom: 21, left: 59},
  },
  tablet: {...TABLET, label: 'iPad', width: 820, height: 1180},
  tabletLandscape: {...TABLET, label: 'iPad', width: 1180, height: 820},
} satisfies Record<string, Frame>;

export type FrameName = keyof typeof FRAMES;

/** A window this small is the app's screen, and no frame is drawn. Repeated in styles/page.css. */
export const PHONE_WINDOW_QUERY = '(max-width: 700px), (max-height: 480px)';

export function getFrameOrientation(name: FrameName): InterfaceOrientation {
  const windowSize = {width: window.innerWidth, height: window.innerHeight};
  const {width, height} = matchMedia(PHONE_WINDOW_QUERY).matches ? windowSize : FRAMES[name];
  return width > height ? 'landscapeRight' : 'portrait';
}

import {createContext, useContext} from 'react';
import type {Size} from './useMeasuredSize';

export type FormFactor = 'phonePortrait' | 'phoneLandscape' | 'tabletPortrait' | 'tabletLandscape';

const MIN_TABLET_SIZE: Size = {width: 700, height: 700};
const MIN_TABLET_LANDSCAPE_WIDTH = 960;
const MIN_PHONE_LANDSCAPE_WIDTH = 640;

export const RootSizeContext = createContext<Size>({width: 0, height: 0});

/** The size of the app or of the plug-in panel, which is not that of the window in a host. */
export function useRootSize(): Size {
  return useContext(RootSizeContext);
}

/** Depends on the size alone, so a narrow iPad window gets a phone's arrangement. */
export function useFormFactor(): FormFactor {
  const {width, height} = useRootSize();
  const isLandscape = width > height;
  if (width >= MIN_TABLET_SIZE.width && height >= MIN_TABLET_SIZE.height) {
    return isLandscape && width >= MIN_TABLET_LANDSCAPE_WIDTH
      ? 'tabletLandscape'
      : 'tabletPortrait';
  }
  return isLandscape && width >= MIN_PHONE_LANDSCAPE_WIDTH ? 'phoneLandscape' : 'phonePortrait';
}

export function useIsTablet(): boolean {
  const formFactor = useFormFactor();
  return formFactor === 'tabletPortrait' || formFactor === 'tabletLandscape';
}

import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns a view's size and its `onLayout` handler. The size is null until it has an area. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize(current =>
        current?.width === width && current.height === height ? current : {width, height},
      );
    }
  }, []);

  return [size, handleLayout];
}

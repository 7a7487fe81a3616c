import type { Size } from '@fernlark/mobile/app/datatypes/mapRegion';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The size of the view that receives the handler. A hidden view keeps its last size. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
}

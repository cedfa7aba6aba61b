import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface ElementSize {
  /** Whole points. Zero until the first layout. */
  size: { width: number; height: number };
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useElementSize(): ElementSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return {
    size,
    onLayout: ({ nativeEvent: { layout } }) =>
      setSize({ width: Math.ceil(layout.width), height: Math.ceil(layout.height) }),
  };
}

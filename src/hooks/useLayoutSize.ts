import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Measures the view that receives `onLayout`. Both dimensions are 0 until the first layout. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports a width of 0. The last size avoids a second layout on its return.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { width: size.width, height: size.height, onLayout };
}

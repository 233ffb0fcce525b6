import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { Dimensions, type LayoutChangeEvent, type View } from 'react-native';

export type Size = { width: number; height: number };

type ViewSize = {
  size: Size;
  /** Spread onto the view to measure. */
  viewProps: {
    ref: RefObject<View | null>;
    onLayout: (event: LayoutChangeEvent) => void;
  };
};

/** The size of a view. It starts as the window's, so the first render has content. */
export function useViewSize(): ViewSize {
  const ref = useRef<View>(null);
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));

  const updateSize = useCallback(({ width, height }: Size) => {
    // A hidden screen reports an empty layout.
    if (width > 0 && height > 0) {
      setSize(current =>
        current.width === width && current.height === height
          ? current
          : { width, height },
      );
    }
  }, []);

  // measure() is synchronous in a layout effect, so the estimate is never painted.
  useLayoutEffect(() => {
    ref.current?.measure((_x, _y, width, height) =>
      updateSize({ width, height }),
    );
  }, [updateSize]);

  return {
    size,
    viewProps: { ref, onLayout: event => updateSize(event.nativeEvent.layout) },
  };
}

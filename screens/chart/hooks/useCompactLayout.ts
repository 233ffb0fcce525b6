import { useWindowDimensions } from 'react-native';

/** The toolbar's eight controls need this width in points. */
const MIN_FULL_TOOLBAR_WIDTH = 372;
const MIN_STACKED_BARS_HEIGHT = 480;

type CompactLayout = {
  /** A small phone: the notes switch moves to the section bar, and the role from there into the chart. */
  isNarrow: boolean;
  /** A phone on its side: the bars share rows, to leave the height to the chart. */
  isShort: boolean;
};

export function useCompactLayout(): CompactLayout {
  const { width, height } = useWindowDimensions();
  return {
    isNarrow: width < MIN_FULL_TOOLBAR_WIDTH,
    isShort: height < MIN_STACKED_BARS_HEIGHT && width > height,
  };
}

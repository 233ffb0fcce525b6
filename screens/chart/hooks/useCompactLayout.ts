import { useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../../theme';

/** The toolbar's eight controls need this width in points. */
const MIN_FULL_TOOLBAR_WIDTH = 372;
const MIN_STACKED_BARS_HEIGHT = 480;

type CompactLayout = {
  /** A small phone or large text: the notes switch moves to the section bar, and the role from there into the chart. */
  isNarrow: boolean;
  /** A phone on its side: the bars share rows, to leave the height to the chart. */
  isShort: boolean;
};

export function useCompactLayout(): CompactLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const largeTextScale = Math.max(1, fontScale / COMPACT_FONT_SCALE);
  return {
    isNarrow: width < MIN_FULL_TOOLBAR_WIDTH * largeTextScale,
    isShort: height < MIN_STACKED_BARS_HEIGHT && width > height,
  };
}

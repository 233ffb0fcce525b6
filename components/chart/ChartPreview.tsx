import {
  memo,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { parseChart } from '../../music';
import { ChartCanvas } from './ChartCanvas';
import { buildChartPage, type ChartPage } from './chartPage';
import { useReadingPosition } from './useReadingPosition';
import { useViewSize } from './useViewSize';

const PADDING = 14;
const TOP_PADDING = 8;

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: PADDING, paddingTop: TOP_PADDING },
});

type Props = {
  chartText: string;
  fontSize?: number;
  /** Zero-based line of `chartText` to keep in view. */
  focusedLineIndex?: number;
};

function findLineTop(page: ChartPage, lineIndex: number): number {
  const block = page.blocks.find(
    ({ content }) =>
      content.kind === 'row' && content.row.lineIndex >= lineIndex,
  );
  return block?.top ?? page.height;
}

const ScrollingChart = memo(function ScrollingChartView({
  chartText,
  fontSize = 16,
  focusedLineIndex,
}: Props): ReactElement {
  const { size, viewProps } = useViewSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const width = size.width - 2 * PADDING;
  const page = useMemo(
    () => buildChartPage(parseChart(chartText), { width, fontSize }),
    [chartText, width, fontSize],
  );
  const scrollToOffset = useCallback(
    (y: number) => scrollViewRef.current?.scrollTo({ y, animated: false }),
    [],
  );
  const { renderOffset, trackOffset } = useReadingPosition({
    page,
    viewportHeight: size.height - TOP_PADDING,
    scrollToOffset,
  });

  useLayoutEffect(() => {
    if (focusedLineIndex !== undefined) {
      const y = findLineTop(page, focusedLineIndex) - size.height / 3;
      scrollToOffset(Math.max(0, y));
    }
  }, [page, focusedLineIndex, size.height, scrollToOffset]);

  return (
    <View style={styles.container} {...viewProps}>
      <ScrollView
        ref={scrollViewRef}
        role="region"
        aria-label="Chart preview"
        tabIndex={0}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        contentContainerStyle={styles.content}
        onScroll={event => trackOffset(event.nativeEvent.contentOffset.y)}
      >
        <ChartCanvas
          page={page}
          scrollOffset={renderOffset}
          viewportHeight={size.height}
        />
      </ScrollView>
    </View>
  );
});

/**
 * Chart text as written, with chords above lyrics. It fills a parent of
 * bounded height, and renders after the keystroke that changed `chartText`.
 */
export function ChartPreview({
  chartText,
  fontSize,
  focusedLineIndex,
}: Props): ReactElement {
  const deferredText = useDeferredValue(chartText);
  const deferredLineIndex = useDeferredValue(focusedLineIndex);
  return (
    <ScrollingChart
      chartText={deferredText}
      fontSize={fontSize}
      focusedLineIndex={deferredLineIndex}
    />
  );
}

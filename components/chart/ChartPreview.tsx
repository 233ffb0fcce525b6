import {
  memo,
  useDeferredValue,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { parseChart } from '../../music';
import { ChartCanvas } from './ChartCanvas';
import { buildChartPage } from './chartPage';
import { useReadingPosition } from './useReadingPosition';
import { useViewSize } from './useViewSize';

const PADDING = 14;

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: PADDING, paddingVertical: PADDING / 2 },
});

type Props = { chartText: string; fontSize?: number };

const ScrollingChart = memo(function ScrollingChart({
  chartText,
  fontSize,
}: Required<Props>): ReactElement {
  const { size, viewProps } = useViewSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const width = size.width - 2 * PADDING;
  const page = useMemo(
    () => buildChartPage(parseChart(chartText), { width, fontSize }),
    [chartText, width, fontSize],
  );
  const { renderOffset, trackScrollOffset } = useReadingPosition(
    page,
    scrollViewRef,
  );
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
        onScroll={event => trackScrollOffset(event.nativeEvent.contentOffset.y)}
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
  fontSize = 16,
}: Props): ReactElement {
  const deferredText = useDeferredValue(chartText);
  return <ScrollingChart chartText={deferredText} fontSize={fontSize} />;
}

import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChartCanvas } from '../../components/chart/ChartCanvas';
import { buildChartPage, type SlotMap } from '../../components/chart/chartPage';
import { useReadingPosition } from '../../components/chart/useReadingPosition';
import { useSlots } from '../../components/chart/useSlots';
import { useViewSize } from '../../components/chart/useViewSize';
import type { Chart } from '../../music';
import { metrics } from '../../theme';

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: metrics.gutter, paddingBottom: metrics.gutter },
});

type Props = {
  chart: Chart;
  fontSize: number;
  slots: SlotMap<ReactNode>;
  onAddNote?: (sectionLabel: string) => void;
};

export function TextChart({
  chart,
  fontSize,
  slots,
  onAddNote,
}: Props): ReactElement {
  const { size, viewProps } = useViewSize();
  const scrollViewRef = useRef<ScrollView>(null);
  const width = size.width - 2 * metrics.gutter;
  const { slotHeights, renderSlot } = useSlots(slots);
  const page = useMemo(
    () => buildChartPage(chart, { width, fontSize, slotHeights }),
    [chart, width, fontSize, slotHeights],
  );
  const { renderOffset, trackScrollOffset, handleContentSizeChange } =
    useReadingPosition(page, scrollViewRef);
  return (
    <View style={styles.container} {...viewProps}>
      <ScrollView
        ref={scrollViewRef}
        role="region"
        aria-label="Chart"
        tabIndex={0}
        scrollEventThrottle={32}
        contentContainerStyle={styles.content}
        onScroll={event => trackScrollOffset(event.nativeEvent.contentOffset.y)}
        onContentSizeChange={handleContentSizeChange}
      >
        <ChartCanvas
          page={page}
          scrollOffset={renderOffset}
          viewportHeight={size.height}
          renderSlot={renderSlot}
          onAddNote={onAddNote}
        />
      </ScrollView>
    </View>
  );
}

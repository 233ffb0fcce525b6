import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { arrangePage } from '../../../components/chart/arrangePage';
import { ChartCanvas } from '../../../components/chart/ChartCanvas';
import type { SlotMap } from '../../../components/chart/chartPage';
import { useSlots } from '../../../components/chart/useSlots';
import { useViewSize } from '../../../components/chart/useViewSize';
import type { Chart } from '../../../music';
import { metrics } from '../../../theme';
import { useChartScroll, type ChartScrollOptions } from './useChartScroll';

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 },
  touchArea: { flexGrow: 1, paddingHorizontal: metrics.gutter },
});

type Props = ChartScrollOptions & {
  chart: Chart;
  fontSize: number;
  fitToScreen: boolean;
  slots: SlotMap<ReactNode>;
  onAddNote?: (sectionLabel: string) => void;
};

export function TextChart({
  chart,
  fontSize,
  fitToScreen,
  slots,
  onAddNote,
  ...scrollOptions
}: Props): ReactElement {
  const { size, viewProps } = useViewSize();
  const { getSlotHeight, renderSlot } = useSlots(slots);
  const width = size.width - 2 * metrics.gutter;
  const { height } = size;
  const page = useMemo(
    () =>
      arrangePage(chart, {
        width,
        height,
        fontSize,
        fitToScreen,
        getSlotHeight,
      }),
    [chart, width, height, fontSize, fitToScreen, getSlotHeight],
  );
  const { renderOffset, scrollViewProps } = useChartScroll(
    page,
    height,
    scrollOptions,
  );

  // Not onPressIn: on iOS, a scroll view that is being scrolled keeps the touch from its children.
  function observeTouch(): boolean {
    scrollOptions.onTouchStart();
    return false;
  }

  return (
    <View
      style={styles.container}
      onStartShouldSetResponderCapture={observeTouch}
      {...viewProps}
    >
      <ScrollView
        role="region"
        aria-label="Chart"
        contentContainerStyle={styles.content}
        {...scrollViewProps}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          android_disableSound
          style={styles.touchArea}
          onPress={scrollOptions.onTap}
        >
          <ChartCanvas
            page={page}
            scrollOffset={renderOffset}
            viewportHeight={height}
            currentSectionIndex={scrollOptions.currentSectionIndex}
            renderSlot={renderSlot}
            onAddNote={onAddNote}
          />
        </Pressable>
      </ScrollView>
    </View>
  );
}

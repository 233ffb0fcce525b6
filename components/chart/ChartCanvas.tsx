import {
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ChartHeading } from './ChartHeading';
import { getChartMetrics } from './chartMetrics';
import type { ChartBlock, ChartPage, SlotId } from './chartPage';
import { ChartRow, createRowStyles } from './ChartRow';
import { formatSectionTitle } from './sectionTitle';

/** Height in points that stays mounted above and below the viewport. */
const OVERSCAN = 500;

const styles = StyleSheet.create({ slot: { position: 'absolute' } });

type Props = {
  page: ChartPage;
  scrollOffset: number;
  viewportHeight: number;
  currentSectionIndex?: number;
  renderSlot?: (slotId: SlotId, width: number) => ReactNode;
  onAddNote?: (sectionLabel: string) => void;
};

/** A view as tall as the whole page that mounts only the blocks near the viewport. */
export function ChartCanvas({
  page,
  scrollOffset,
  viewportHeight,
  currentSectionIndex,
  renderSlot,
  onAddNote,
}: Props): ReactElement {
  const theme = useTheme();
  const { columnWidth } = page;
  const { fontSize } = page.metrics;
  // Each page has a new `metrics` object, which would render every memoized block again.
  const metrics = useMemo(() => getChartMetrics(fontSize), [fontSize]);
  const rowStyles = useMemo(
    () => createRowStyles(metrics, columnWidth, theme),
    [metrics, columnWidth, theme],
  );
  // The first render has only what is visible, so that a chart opens sooner.
  const overscan = useDeferredValue(OVERSCAN, 0);
  // Slots stay mounted, so that their heights are known before they scroll into view.
  const mountedBlocks = page.blocks.filter(
    ({ content, top, height }) =>
      content.kind === 'slot' ||
      (top + height > scrollOffset - overscan &&
        top < scrollOffset + viewportHeight + overscan),
  );

  function renderBlock({
    content,
    key,
    sectionIndex,
    left,
    top,
  }: ChartBlock): ReactElement {
    switch (content.kind) {
      case 'heading':
        return (
          <ChartHeading
            key={key}
            label={content.section.label ?? ''}
            title={formatSectionTitle(content.section)}
            isCurrent={sectionIndex === currentSectionIndex}
            left={left}
            top={top}
            width={columnWidth}
            metrics={metrics}
            onAddNote={onAddNote}
          />
        );
      case 'row':
        return (
          <ChartRow
            key={key}
            chords={content.row.chords}
            lyrics={content.row.lyrics}
            left={left}
            top={top}
            styles={rowStyles}
          />
        );
      case 'slot':
        return (
          <View
            key={key}
            style={[styles.slot, { left, top, width: columnWidth }]}
          >
            {renderSlot?.(content.slotId, columnWidth)}
          </View>
        );
    }
  }

  return (
    <View style={{ height: page.height }}>
      {mountedBlocks.map(renderBlock)}
    </View>
  );
}

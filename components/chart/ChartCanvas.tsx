import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ChartHeading } from './ChartHeading';
import type { ChartBlock, ChartPage } from './chartPage';
import { ChartRow, createRowStyles } from './ChartRow';

/** Height in points that stays mounted above and below the viewport. */
const OVERSCAN = 500;

type Props = { page: ChartPage; scrollOffset: number; viewportHeight: number };

/** A view as tall as the whole page that mounts only the blocks near the viewport. */
export function ChartCanvas({
  page,
  scrollOffset,
  viewportHeight,
}: Props): ReactElement {
  const theme = useTheme();
  const { metrics, columnWidth } = page;
  const rowStyles = useMemo(
    () => createRowStyles(metrics, columnWidth, theme),
    [metrics, columnWidth, theme],
  );
  const mountedBlocks = page.blocks.filter(
    ({ top, height }) =>
      top + height > scrollOffset - OVERSCAN &&
      top < scrollOffset + viewportHeight + OVERSCAN,
  );

  function renderBlock(block: ChartBlock): ReactElement {
    if (block.kind === 'heading') {
      return (
        <ChartHeading
          key={block.key}
          label={block.section.label ?? ''}
          top={block.top}
          width={columnWidth}
          metrics={metrics}
        />
      );
    }
    return (
      <ChartRow
        key={block.key}
        chords={block.row.chords}
        lyrics={block.row.lyrics}
        top={block.top}
        styles={rowStyles}
      />
    );
  }

  return (
    <View style={{ height: page.height }}>
      {mountedBlocks.map(renderBlock)}
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useViewSize } from '../../../components/chart/useViewSize';
import { Column, Label, metrics } from '../../../theme';
import { ChartInput } from './ChartInput';
import { PreviewPane } from './PreviewPane';
import type { SongForm } from './useSongForm';

const MIN_SIDE_BY_SIDE_WIDTH = 700;
/** Below this height, as above the keyboard of a small phone, the input takes all the space. */
const MIN_STACKED_HEIGHT = 300;

const Panes = styled.View<{ $isSideBySide: boolean }>`
  flex: 1;
  flex-direction: ${({ $isSideBySide }) => ($isSideBySide ? 'row' : 'column')};
  gap: ${({ $isSideBySide }) => ($isSideBySide ? metrics.gutter : 8)}px;
  padding: 0 ${metrics.gutter}px 8px;
`;

export function ChartTab({ form }: { form: SongForm }): ReactElement {
  const { size, viewProps } = useViewSize();
  const [cursorLineIndex, setCursorLineIndex] = useState<number>();
  const isSideBySide = size.width >= MIN_SIDE_BY_SIDE_WIDTH;
  const hasPreview = isSideBySide || size.height >= MIN_STACKED_HEIGHT;

  return (
    <Panes $isSideBySide={isSideBySide} {...viewProps}>
      <Column $fill $gap={8}>
        {isSideBySide && <Label role="heading">Lyrics and chords</Label>}
        <ChartInput form={form} onCursorLineChange={setCursorLineIndex} />
      </Column>
      {hasPreview && (
        <PreviewPane
          chartText={form.checkedChartText}
          guessedKey={
            form.originalKey === form.draft.originalKey
              ? undefined
              : form.originalKey
          }
          cursorLineIndex={cursorLineIndex}
        />
      )}
    </Panes>
  );
}

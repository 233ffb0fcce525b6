import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { ChartPreview } from '../../../components/chart/ChartPreview';
import { useViewSize } from '../../../components/chart/useViewSize';
import { Card, Column, Label, metrics, Row, Secondary } from '../../../theme';
import { ChartInput } from './ChartInput';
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

const PreviewCard = styled(Card)`
  flex: 1;
  padding: 0;
  overflow: hidden;
`;

const Hint = styled(Secondary)`
  padding: 14px;
`;

export function ChartTab({ form }: { form: SongForm }): ReactElement {
  const { size, viewProps } = useViewSize();
  const [cursorLineIndex, setCursorLineIndex] = useState<number>();
  const isSideBySide = size.width >= MIN_SIDE_BY_SIDE_WIDTH;
  const hasPreview = isSideBySide || size.height >= MIN_STACKED_HEIGHT;
  const { chartText, originalKey: chosenKey } = form.draft;

  return (
    <Panes $isSideBySide={isSideBySide} {...viewProps}>
      <ChartInput form={form} onCursorLineChange={setCursorLineIndex} />
      {hasPreview && (
        <Column $fill $gap={8}>
          <Row $spread>
            <Label role="heading">Preview</Label>
            {form.originalKey !== chosenKey && (
              <Secondary>Looks like the key of {form.originalKey}</Secondary>
            )}
          </Row>
          <PreviewCard>
            {chartText.trim() === '' ? (
              <Hint>
                Put each chord in brackets just before its syllable, and it
                appears here above the lyrics.
              </Hint>
            ) : (
              <ChartPreview
                chartText={chartText}
                focusedLineIndex={cursorLineIndex}
              />
            )}
          </PreviewCard>
        </Column>
      )}
    </Panes>
  );
}

import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { ChartPreview } from '../../../components/chart/ChartPreview';
import { Card, Column, Label, Row, Secondary } from '../../../theme';

const PreviewCard = styled(Card)`
  flex: 1;
  padding: 0;
  overflow: hidden;
`;

const Hint = styled(Secondary)`
  padding: 14px;
`;

type Props = {
  chartText: string;
  guessedKey: string | undefined;
  cursorLineIndex: number | undefined;
};

export const PreviewPane = memo(function PreviewPaneContent({
  chartText,
  guessedKey,
  cursorLineIndex,
}: Props): ReactElement {
  return (
    <Column $fill $gap={8}>
      <Row $spread>
        <Label role="heading">Preview</Label>
        {guessedKey && (
          <Secondary>Looks like the key of {guessedKey}</Secondary>
        )}
      </Row>
      <PreviewCard>
        {chartText.trim() === '' ? (
          <Hint>
            Put each chord in brackets just before its syllable, and it appears
            here above the lyrics.
          </Hint>
        ) : (
          <ChartPreview
            chartText={chartText}
            focusedLineIndex={cursorLineIndex}
          />
        )}
      </PreviewCard>
    </Column>
  );
});

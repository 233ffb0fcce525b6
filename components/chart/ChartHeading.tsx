import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Label, metrics, Row } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { ChartMetrics } from './chartMetrics';

const Container = styled(Row)`
  position: absolute;
`;

const Rule = styled.View`
  flex: 1;
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const AddNoteButton = styled(Touchable)`
  width: ${metrics.touchTarget}px;
  height: ${metrics.touchTarget}px;
  margin: 0 -12px;
  align-items: center;
  justify-content: center;
`;

type Props = {
  label: string;
  /** The label with its repeat count. */
  title: string;
  isCurrent: boolean;
  left: number;
  top: number;
  width: number;
  metrics: ChartMetrics;
  onAddNote?: (label: string) => void;
};

export const ChartHeading = memo(function ChartHeadingView({
  label,
  title,
  isCurrent,
  left,
  top,
  width,
  metrics: { headingFontSize, headingHeight },
  onAddNote,
}: Props): ReactElement {
  return (
    <Container $gap={10} style={{ left, top, width, height: headingHeight }}>
      <Label
        role="heading"
        allowFontScaling={false}
        numberOfLines={1}
        $font="bold"
        $color={isCurrent ? 'accentText' : 'textSecondary'}
        style={{ fontSize: headingFontSize, lineHeight: headingFontSize * 1.3 }}
      >
        {title}
      </Label>
      <Rule />
      {onAddNote && (
        <AddNoteButton
          aria-label={`Add a note to ${label}`}
          onPress={() => onAddNote(label)}
        >
          <Icon name="note-plus-outline" size={20} color="textSecondary" />
        </AddNoteButton>
      )}
    </Container>
  );
});

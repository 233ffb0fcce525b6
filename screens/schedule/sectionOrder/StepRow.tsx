import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { DragHandle } from '../../../components/DragHandle';
import { IconButton } from '../../../components/IconButton';
import type { SectionStep } from '../../../model/sectionSteps';
import { Body, Column, COMPACT_FONT_SCALE, Row } from '../../../theme';

const Container = styled(Row)<{ $isDragging: boolean }>`
  min-height: 52px;
  padding-right: 8px;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme, $isDragging }) => theme.colors[$isDragging ? 'surface' : 'background']};
`;

type Props = {
  step: SectionStep;
  index: number;
  isDragging: boolean;
  canRepeat: boolean;
  onDrag: () => void;
  onMove: (offset: number) => void;
  onRepeatCountChange: (repeatCount: number) => void;
};

export function StepRow({
  step: { label, repeatCount },
  index,
  isDragging,
  canRepeat,
  onDrag,
  onMove,
  onRepeatCountChange,
}: Props): ReactElement {
  const isRepeated = repeatCount > 1;
  return (
    <Container $gap={0} $isDragging={isDragging}>
      <DragHandle label={label} onDrag={onDrag} onMove={onMove}>
        <Body
          $font="mono"
          $color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {index + 1}
        </Body>
      </DragHandle>
      <Column $fill>
        <Body $font="semiBold" numberOfLines={2}>
          {label}
        </Body>
      </Column>
      <IconButton
        icon={isRepeated ? 'minus' : 'trash-can-outline'}
        label={isRepeated ? `Play ${label} once less` : `Remove ${label}`}
        color="textSecondary"
        onPress={() => onRepeatCountChange(repeatCount - 1)}
      />
      <Body
        $font="monoBold"
        $color={isRepeated ? 'accentText' : 'textSecondary'}
      >
        ×{repeatCount}
      </Body>
      <IconButton
        icon="plus"
        label={`Repeat ${label}`}
        color="textSecondary"
        disabled={!canRepeat}
        onPress={() => onRepeatCountChange(repeatCount + 1)}
      />
    </Container>
  );
}

import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../components/IconButton';
import {
  Column,
  COMPACT_FONT_SCALE,
  ListTitle,
  metrics,
  Row,
  Secondary,
} from '../../theme';

const Container = styled(Row)<{ $hasBackButton: boolean }>`
  min-height: 52px;
  padding: 2px 8px 2px
    ${({ $hasBackButton }) => ($hasBackButton ? 8 : metrics.gutter)}px;
`;

type Props = {
  title: string;
  /** Such as "Capo 3 · Sounds in Bb". */
  keyText?: string;
  /** Such as "72 BPM · 3/4". */
  tempoText?: string;
  onBack?: () => void;
  /** Icon buttons at the end. */
  children?: ReactNode;
};

export function ChartHeader({
  title,
  keyText,
  tempoText,
  onBack,
  children,
}: Props): ReactElement {
  return (
    <Container $gap={2} $hasBackButton={onBack !== undefined}>
      {onBack && (
        <IconButton icon="chevron-left" label="Back" onPress={onBack} />
      )}
      <Column $fill>
        <ListTitle
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </ListTitle>
        {keyText ? (
          <Secondary
            aria-live="polite"
            numberOfLines={tempoText ? 1 : 2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            <Secondary $font="semiBold" $color="accentText">
              {keyText}
            </Secondary>
            {tempoText ? ` · ${tempoText}` : null}
          </Secondary>
        ) : null}
      </Column>
      {children}
    </Container>
  );
}

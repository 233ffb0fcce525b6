import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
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

const LINE_HEIGHT = 20;

const Container = styled(Row)<{ $hasBackButton: boolean }>`
  min-height: 52px;
  padding: 2px 6px 2px
    ${({ $hasBackButton }) => ($hasBackButton ? 6 : metrics.gutter)}px;
`;

/** One line tall: a detail that does not fit wraps out of sight instead of being cut in half. */
const Details = styled.View`
  flex: 1;
  flex-direction: row;
  flex-wrap: wrap;
  overflow: hidden;
`;

/** Occupies the first line, so that even the first detail can wrap. */
const FirstLine = styled.View`
  height: 100%;
  width: 1px;
`;

type Props = {
  title: string;
  /** Such as "Capo 3 · Sounds in Bb". */
  keyText?: string;
  /** Such as "72 BPM" and "3/4", shown after `keyText` as far as they fit. */
  details?: string[];
  onBack?: () => void;
  /** Icon buttons at the end. */
  children?: ReactNode;
};

export function ChartHeader({
  title,
  keyText,
  details = [],
  onBack,
  children,
}: Props): ReactElement {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    COMPACT_FONT_SCALE,
  );
  return (
    <Container $gap={0} $hasBackButton={onBack !== undefined}>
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
          <Row $gap={0}>
            <Secondary
              accessibilityLiveRegion="polite"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              $font="semiBold"
              $color="accentText"
            >
              {keyText}
            </Secondary>
            <Details style={{ height: LINE_HEIGHT * fontScale }}>
              <FirstLine />
              {details.map(detail => (
                <Secondary
                  key={detail}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >{` · ${detail}`}</Secondary>
              ))}
            </Details>
          </Row>
        ) : null}
      </Column>
      {children}
    </Container>
  );
}

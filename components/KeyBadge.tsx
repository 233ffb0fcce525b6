import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Body, COMPACT_FONT_SCALE, metrics } from '../theme';

const Tile = styled.View`
  min-width: ${metrics.touchTarget}px;
  min-height: ${metrics.touchTarget}px;
  padding: 0 6px;
  align-items: center;
  justify-content: center;
  border-radius: ${metrics.controlRadius}px;
  background-color: ${({ theme }) => theme.colors.accentBackground};
`;

export function KeyBadge({ musicalKey }: { musicalKey: string }): ReactElement {
  return (
    <Tile>
      <Body
        $font="monoBold"
        $color="accentText"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {musicalKey}
      </Body>
    </Tile>
  );
}

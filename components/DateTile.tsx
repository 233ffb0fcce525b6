import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { COMPACT_FONT_SCALE, Label, ListTitle, metrics } from '../theme';

const Tile = styled.View`
  min-width: 52px;
  min-height: 56px;
  padding: 4px;
  align-items: center;
  justify-content: center;
  border-radius: ${metrics.controlRadius}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

type Props = {
  /** Abbreviated weekday or month. */
  caption: string;
  day: string;
};

export function DateTile({ caption, day }: Props): ReactElement {
  return (
    <Tile>
      <Label $color="accentText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {caption}
      </Label>
      <ListTitle $font="bold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {day}
      </ListTitle>
    </Tile>
  );
}

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import {
  Caption,
  Column,
  COMPACT_FONT_SCALE,
  ListTitle,
  metrics,
  Row,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const COLUMN_COUNT = 6;
const GAP = 5;

export type Tile = {
  title: string;
  caption?: string;
  captionIcon?: IconName;
  /** Accessibility label. */
  label: string;
  isSelected: boolean;
  onPress: () => void;
};

const TileButton = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  align-self: stretch;
  min-height: 50px;
  padding: 2px 0;
  align-items: center;
  justify-content: center;
  border-radius: ${metrics.controlRadius}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accent' : 'panel']};
`;

const TileTitle = styled(ListTitle)`
  font-size: 19px;
  line-height: 23px;
`;

const TileCaption = styled(Caption)`
  font-size: 11px;
  line-height: 14px;
`;

function renderTile(tile: Tile): ReactElement {
  const captionColor = tile.isSelected ? 'onAccent' : 'textSecondary';
  return (
    <TileButton
      key={tile.title}
      role="radio"
      aria-label={tile.label}
      aria-checked={tile.isSelected}
      onPress={tile.onPress}
      $isSelected={tile.isSelected}
    >
      <TileTitle
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        $font="monoBold"
        $color={tile.isSelected ? 'onAccent' : 'text'}
      >
        {tile.title}
      </TileTitle>
      {tile.caption ? (
        <Row $gap={1}>
          <TileCaption
            allowFontScaling={false}
            numberOfLines={1}
            $color={captionColor}
          >
            {tile.caption}
          </TileCaption>
          {tile.captionIcon && (
            <Icon name={tile.captionIcon} size={12} color={captionColor} />
          )}
        </Row>
      ) : null}
    </TileButton>
  );
}

type Props = {
  /** Accessibility label of the group. */
  label: string;
  tiles: Tile[];
};

/** Two rows of six radio buttons: one per semitone. */
export function TileGrid({ label, tiles }: Props): ReactElement {
  return (
    <Column role="radiogroup" aria-label={label} $gap={GAP}>
      <Row $gap={GAP}>{tiles.slice(0, COLUMN_COUNT).map(renderTile)}</Row>
      <Row $gap={GAP}>{tiles.slice(COLUMN_COUNT).map(renderTile)}</Row>
    </Column>
  );
}

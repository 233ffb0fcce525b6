import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { DragHandle } from '../../../components/DragHandle';
import { IconButton } from '../../../components/IconButton';
import { KeyBadge } from '../../../components/KeyBadge';
import { Touchable } from '../../../components/Touchable';
import { getSongTitle } from '../../../model/serviceText';
import type { SetlistItem } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSong } from '../../../store/songs/selectors';
import {
  Body,
  Column,
  COMPACT_FONT_SCALE,
  ListTitle,
  metrics,
  Row,
  Secondary,
} from '../../../theme';
import { useRowDetails } from './useRowDetails';

const Container = styled(Row)<{ $isHighlighted: boolean }>`
  background-color: ${({ theme, $isHighlighted }) => theme.colors[$isHighlighted ? 'surface' : 'background']};
`;

const BottomRule = styled.View`
  position: absolute;
  left: ${metrics.gutter}px;
  right: ${metrics.gutter}px;
  bottom: 0;
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const OpenMarker = styled.View`
  position: absolute;
  top: 0;
  bottom: 0;
  width: 3px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

const Position = styled(Body).attrs({
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
})`
  flex-shrink: 0;
  min-width: 14px;
`;

const OpenButton = styled(Touchable)<{ $hasGutters: boolean }>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 68px;
  padding: 10px ${({ $hasGutters }) => ($hasGutters ? metrics.gutter : 0)}px;
`;

const Controls = styled(Row)`
  padding-left: 8px;
`;

export type RowControls = {
  onDrag: () => void;
  onMove: (offset: number) => void;
  onPressKey: () => void;
  onPressMenu: () => void;
};

type Props = {
  item: SetlistItem;
  index: number;
  isDragging: boolean;
  isOpen: boolean;
  /** Undefined for a read-only row. */
  controls?: RowControls;
  onOpen: () => void;
};

export function SetlistRow({
  item,
  index,
  isDragging,
  isOpen,
  controls,
  onOpen,
}: Props): ReactElement {
  const song = useAppSelector(state => selectSong(state, item.songId));
  const title = getSongTitle(song);
  const details = useRowDetails(item, song);
  const label = [
    `${index + 1}. ${title}`,
    `key ${item.key}`,
    ...details.map(({ text }) => text),
  ].join(', ');
  const position = (
    <Position $font="mono" $color="textSecondary">
      {index + 1}
    </Position>
  );

  return (
    <Container $gap={0} $isHighlighted={isDragging || isOpen}>
      {isOpen && <OpenMarker />}
      {controls && (
        <DragHandle
          label={title}
          onDrag={controls.onDrag}
          onMove={controls.onMove}
        >
          {position}
        </DragHandle>
      )}
      <OpenButton
        aria-label={label}
        aria-selected={isOpen || undefined}
        $hasGutters={!controls}
        onPress={onOpen}
      >
        {!controls && position}
        <Column $fill $gap={1}>
          <ListTitle numberOfLines={2}>{title}</ListTitle>
          {details.map(({ text, color, font }, detailIndex) => (
            <Secondary
              key={detailIndex}
              $color={color}
              $font={font}
              numberOfLines={3}
            >
              {text}
            </Secondary>
          ))}
        </Column>
        {!controls && <KeyBadge musicalKey={item.key} />}
      </OpenButton>
      {controls && (
        <Controls $gap={0}>
          <Touchable
            aria-label={`Change key of ${title}`}
            onPress={controls.onPressKey}
          >
            <KeyBadge musicalKey={item.key} />
          </Touchable>
          <IconButton
            icon="dots-vertical"
            label={`Options for ${title}`}
            color="textSecondary"
            onPress={controls.onPressMenu}
          />
        </Controls>
      )}
      <BottomRule />
    </Container>
  );
}

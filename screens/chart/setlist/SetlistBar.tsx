import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import type { SetlistItem } from '../../../model/types';
import { spellKey } from '../../../music';
import { useAppSelector } from '../../../store/hooks';
import { selectSong } from '../../../store/songs/selectors';
import { COMPACT_FONT_SCALE, metrics, Row, Secondary } from '../../../theme';
import { useAccidentalPref } from '../hooks/useAccidentalPref';

const Bar = styled(Row)`
  padding: 0 ${metrics.gutter}px 0 8px;
`;

const NextButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  min-height: ${metrics.touchTarget}px;
  gap: 4px;
`;

const FixedText = styled(Secondary).attrs({
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
})`
  flex-shrink: 0;
`;

const Chevron = styled.View`
  margin-left: auto;
`;

type Props = {
  /** Such as "2/4". */
  positionText: string;
  nextItem: SetlistItem | undefined;
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
};

/** The position in the set, and the next song with its key. */
export function SetlistBar({
  positionText,
  nextItem,
  onPrevious,
  onNext,
}: Props): ReactElement {
  const accidentalPref = useAccidentalPref();
  const nextTitle = useAppSelector(
    state =>
      (nextItem && selectSong(state, nextItem.songId)?.title) ?? 'Deleted song',
  );
  const nextKey = nextItem && spellKey(nextItem.key, accidentalPref);
  return (
    <Bar $gap={8}>
      <Row $gap={0}>
        <IconButton
          icon="skip-previous"
          label="Previous song"
          color="textSecondary"
          disabled={!onPrevious}
          onPress={onPrevious}
        />
        <FixedText $font="mono">{positionText}</FixedText>
      </Row>
      {nextKey ? (
        <NextButton
          aria-label={`Next: ${nextTitle} in ${nextKey}`}
          onPress={onNext}
        >
          <FixedText>Next:</FixedText>
          <Secondary
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            $font="medium"
            $color="text"
          >
            {nextTitle}
          </Secondary>
          <FixedText>in {nextKey}</FixedText>
          <Chevron>
            <Icon name="skip-next" color="textSecondary" />
          </Chevron>
        </NextButton>
      ) : (
        <FixedText>Last song in the set</FixedText>
      )}
    </Bar>
  );
}

import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { formatCredits } from '../../../model/songCredits';
import type { Song } from '../../../model/types';
import {
  Caption,
  Column,
  COMPACT_FONT_SCALE,
  metrics,
  Row,
} from '../../../theme';

const Container = styled(Column)`
  padding: 6px ${metrics.gutter}px;
`;

/** Says why the key controls are off, and carries the credits, which cannot be drawn into the PDF. */
export function PdfNotice({ song }: { song: Song }): ReactElement {
  const credits = formatCredits({ ...song, author: null });
  return (
    <Container $gap={2}>
      <Row $gap={6}>
        <Icon name="information-outline" size={16} color="textSecondary" />
        <Caption maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          PDF charts can't be transposed
        </Caption>
      </Row>
      {credits ? (
        <Caption
          $font="regular"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {credits}
        </Caption>
      ) : null}
    </Container>
  );
}

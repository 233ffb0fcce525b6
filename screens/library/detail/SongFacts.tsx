import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { countUses } from '../../../model/songUsage';
import type { SongSummary } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSongUsage } from '../../../store/library/selectors';
import { selectToday } from '../../../store/services/selectors';
import { Card, ListTitle, Row, Secondary } from '../../../theme';

const FactCell = styled.View`
  flex-grow: 1;
  align-items: center;
  gap: 2px;
`;

const Value = styled(ListTitle)`
  font-size: 24px;
  line-height: 30px;
`;

type FactProps = { label: string; value: string | number | null };

function Fact({ label, value }: FactProps): ReactElement {
  return (
    <FactCell
      accessible
      role="group"
      aria-label={`${label}: ${value ?? 'not set'}`}
    >
      <Secondary>{label}</Secondary>
      <Value $color={value === null ? 'textSecondary' : 'text'}>
        {value ?? '–'}
      </Value>
    </FactCell>
  );
}

export function SongFacts({ song }: { song: SongSummary }): ReactElement {
  const usage = useAppSelector(state => selectSongUsage(state, song.id));
  const today = useAppSelector(selectToday);
  const yearUseCount = countUses(usage, `${today.slice(0, 4)}-01-01`, today);
  return (
    <Card>
      <Row $wrap>
        <Fact label="Key" value={song.originalKey} />
        <Fact label="Tempo" value={song.bpm} />
        <Fact label="Time" value={song.timeSig} />
        <Fact label="This year" value={`${yearUseCount}×`} />
      </Row>
    </Card>
  );
}

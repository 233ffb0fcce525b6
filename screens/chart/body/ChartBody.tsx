import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../../components/Badge';
import { ChordDiagrams } from '../../../components/chart/ChordDiagrams';
import { formatCredits } from '../../../model/songCredits';
import type { Song } from '../../../model/types';
import type { Chart } from '../../../music';
import { useAppSelector } from '../../../store/hooks';
import {
  selectChartPrefs,
  selectSettings,
} from '../../../store/preferences/selectors';
import { Caption, Row } from '../../../theme';
import { Callout } from '../Callout';
import type { ChartNotes } from '../notes/useChartNotes';
import { createSlots } from './createSlots';
import { EmptyChart } from './EmptyChart';
import { PdfChart } from './PdfChart';
import { TextChart } from './TextChart';
import type { ChartScrollOptions } from './useChartScroll';

const MAX_DIAGRAM_COUNT = 20;

const Credits = styled(Caption).attrs({ $font: 'regular' })`
  padding-top: 8px;
`;

type Props = ChartScrollOptions & {
  song: Song;
  chart: Chart;
  notes: ChartNotes;
  /** Set when the section bar has no room for it. */
  roleText: string | null | undefined;
  /** The leader's note on the setlist row. */
  rowNote: string | null | undefined;
};

/** The scrolling part of Chart view, with the notes and diagrams around the chart. */
export function ChartBody({
  song,
  chart,
  notes,
  roleText,
  rowNote,
  currentSectionIndex,
  sectionJump,
  onSectionChange,
  ...scrollProps
}: Props): ReactElement {
  const fontSize = useAppSelector(
    state => selectChartPrefs(state, song.id).fontSize,
  );
  const { chartMode, fitToScreen, showDiagrams } =
    useAppSelector(selectSettings);
  const callouts = [
    roleText ? (
      <Row key="role">
        <Badge label={roleText} />
      </Row>
    ) : null,
    rowNote ? (
      <Callout
        key="rowNote"
        icon="account-group-outline"
        tone="accent"
        text={rowNote}
      />
    ) : null,
    ...notes.topCallouts,
  ];

  if (song.chartType === 'pdf') {
    return (
      <PdfChart
        {...scrollProps}
        key={song.pdfFileKey}
        song={song}
        callouts={callouts}
      />
    );
  }
  if (chart.sections.length === 0) {
    return <EmptyChart {...scrollProps} callouts={callouts} />;
  }
  const credits = formatCredits(song);
  const diagrams = showDiagrams && chartMode === 'chords' && (
    <ChordDiagrams key="diagrams" chart={chart} maxCount={MAX_DIAGRAM_COUNT} />
  );
  return (
    <TextChart
      {...scrollProps}
      currentSectionIndex={currentSectionIndex}
      sectionJump={sectionJump}
      onSectionChange={onSectionChange}
      chart={chart}
      fontSize={fontSize}
      fitToScreen={fitToScreen}
      slots={createSlots([...callouts, diagrams], notes.sectionCallouts, [
        credits ? <Credits key="credits">{credits}</Credits> : null,
      ])}
      onAddNote={notes.addNote}
    />
  );
}

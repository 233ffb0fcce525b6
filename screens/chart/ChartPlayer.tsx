import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { formatKeySetting } from '../../model/chartKey';
import type { Song } from '../../model/types';
import { useAppSelector } from '../../store/hooks';
import { selectChartPrefs } from '../../store/preferences/selectors';
import { Column, metrics, Row } from '../../theme';
import { Callout } from './Callout';
import { ChartFooter } from './ChartFooter';
import { ChartHeader } from './ChartHeader';
import { ChartToolbar } from './ChartToolbar';
import { createSlots } from './createSlots';
import { useChartNotes } from './notes/useChartNotes';
import { Button } from '../../components/Button';
import { EmptyChart } from './EmptyChart';
import { useAccidentalPref } from './hooks/useAccidentalPref';
import { useDisplayedChart } from './hooks/useDisplayedChart';
import { useKeySetting } from './hooks/useKeySetting';
import { KeyControls } from './KeyControls';
import { SwipeArea } from './setlist/SwipeArea';
import type { SetlistRow } from './setlist/types';
import { DisplaySheet } from './sheets/DisplaySheet';
import { KeySheet } from './sheets/KeySheet';
import { TextChart } from './TextChart';

const RoleRow = styled(Row)`
  padding: 4px ${metrics.gutter}px;
`;

type Props = {
  song: Song;
  row?: SetlistRow;
  setlistBar?: ReactNode;
  headerActions?: ReactNode;
  onBack?: () => void;
};

function formatTempo({ bpm, timeSig }: Song): string {
  return [bpm && `${bpm} BPM`, timeSig].filter(Boolean).join(' · ');
}

/** A loaded chart with its header, toolbar and sheets. */
export function ChartPlayer({
  song,
  row,
  setlistBar,
  headerActions,
  onBack,
}: Props): ReactElement {
  const accidentalPref = useAccidentalPref();
  const { fontSize } = useAppSelector(state =>
    selectChartPrefs(state, song.id),
  );
  const keyControl = useKeySetting(song, row);
  const chart = useDisplayedChart(song, keyControl.setting, accidentalPref);
  const [openSheet, setOpenSheet] = useState<'key' | 'display' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const notes = useChartNotes(song.id, chart);
  const rowNote = row?.item.notes ? (
    <Callout icon="account-group-outline" tone="accent" text={row.item.notes} />
  ) : null;
  const hasHeadings = chart.sections.some(section => section.label !== null);
  const addNoteButton = !hasHeadings && notes.addNote && (
    <Row>
      <Button
        variant="text"
        icon="note-plus-outline"
        label="Add a note"
        onPress={() => notes.addNote?.(null)}
      />
    </Row>
  );
  const slots = createSlots(
    [rowNote, ...notes.topCallouts, addNoteButton],
    notes.sectionCallouts,
  );

  return (
    <Column $fill>
      <ChartHeader
        title={song.title}
        keyText={formatKeySetting(keyControl.setting)}
        tempoText={formatTempo(song)}
        onBack={onBack}
      >
        <IconButton
          icon="restore"
          label={keyControl.resetLabel}
          disabled={!keyControl.canReset}
          onPress={keyControl.reset}
        />
        {headerActions}
      </ChartHeader>
      {row?.roleText ? (
        <RoleRow>
          <Badge label={row.roleText} />
        </RoleRow>
      ) : null}
      <SwipeArea onPrevious={row?.onPrevious} onNext={row?.onNext}>
        {chart.sections.length > 0 ? (
          <TextChart
            chart={chart}
            fontSize={fontSize}
            slots={slots}
            onAddNote={notes.addNote}
          />
        ) : (
          <EmptyChart />
        )}
      </SwipeArea>
      <ChartFooter>
        {setlistBar}
        <ChartToolbar
          keyControls={
            <KeyControls
              keySetting={keyControl.setting}
              onStepKey={keyControl.step}
              onOpenKeySheet={() => setOpenSheet('key')}
            />
          }
        >
          <IconButton
            icon="format-size"
            label="Display"
            onPress={() => setOpenSheet('display')}
          />
          <IconButton
            icon="note-text-outline"
            label="Notes"
            isOn={notes.isVisible}
            onPress={notes.toggle}
          />
        </ChartToolbar>
      </ChartFooter>
      {notes.editor}
      {openSheet === 'key' && (
        <KeySheet keyControl={keyControl} onClose={closeSheet} />
      )}
      {openSheet === 'display' && (
        <DisplaySheet songId={song.id} onClose={closeSheet} />
      )}
    </Column>
  );
}

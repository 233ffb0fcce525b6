import { useRef, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../components/IconButton';
import type { Song } from '../../model/types';
import { Column, metrics } from '../../theme';
import { ChartBody } from './body/ChartBody';
import type { ChartBodyHandle } from './body/types';
import { ChartFooter } from './ChartFooter';
import { ChartHeader } from './ChartHeader';
import { useAutoScroll } from './hooks/useAutoScroll';
import { useCompactLayout } from './hooks/useCompactLayout';
import { useCurrentSection } from './hooks/useCurrentSection';
import { useDisplayedChart } from './hooks/useDisplayedChart';
import { useKeySetting } from './hooks/useKeySetting';
import { useFollowPosition, useReportPosition } from './live/useLivePosition';
import { useChartNotes } from './notes/useChartNotes';
import { SectionBar } from './SectionBar';
import { changeSong } from './setlist/changeSong';
import { SwipeArea } from './setlist/SwipeArea';
import { DeferredControls } from './stage/DeferredControls';
import { usePedal, useStage } from './stage/stageContext';
import { AutoScrollBar } from './toolbar/AutoScrollBar';
import { ChartToolbar } from './toolbar/ChartToolbar';
import { MetronomeBar } from './toolbar/MetronomeBar';
import { PdfNotice } from './toolbar/PdfNotice';
import type { ChartFrameProps } from './types';

/** A longer role would wrap beside the section chips, so it goes above the chart. */
const MAX_BAR_ROLE_LENGTH = 21;

const InlineSectionBar = styled.View`
  flex: 1.6;
`;

type Props = ChartFrameProps & { song: Song };

function listDetails({ bpm, timeSig }: Song): string[] {
  return [bpm === null ? null : `${bpm} BPM`, timeSig].filter(
    detail => detail !== null,
  );
}

/** A loaded chart with its header and controls. */
export function ChartPlayer({
  song,
  row,
  setlistBar,
  headerActions,
  onBack,
}: Props): ReactElement {
  const { isNarrow, isShort } = useCompactLayout();
  const { metronomeMode } = useStage();
  const keyControl = useKeySetting(song, row);
  const { sections, chart } = useDisplayedChart(
    song,
    row?.item.sectionOrder ?? null,
    keyControl.setting,
  );
  const currentSection = useCurrentSection();
  const notes = useChartNotes(song.id, sections);
  const autoScroll = useAutoScroll(song.id);
  const bodyRef = useRef<ChartBodyHandle>(null);
  useReportPosition(row, {
    sections,
    sectionIndex: currentSection.index,
    key: keyControl.setting.key,
  });
  useFollowPosition(row, {
    sections,
    onKeyChange: keyControl.follow,
    onSectionChange: currentSection.jumpTo,
  });
  usePedal(direction => bodyRef.current?.scrollPage(direction));

  const roleText = row?.roleText ?? '';
  const isRoleInBar = !isNarrow && roleText.length <= MAX_BAR_ROLE_LENGTH;
  const sectionBar = (
    <DeferredControls height={metrics.touchTarget}>
      <SectionBar
        sections={sections}
        currentIndex={currentSection.index}
        roleText={isRoleInBar ? roleText : null}
        onSelect={currentSection.jumpTo}
        onAddNote={notes.addNote}
        hasNotesSwitch={isNarrow}
      />
    </DeferredControls>
  );

  return (
    <Column $fill>
      <ChartHeader
        title={song.title}
        keyText={keyControl.summary}
        details={listDetails(song)}
        onBack={onBack}
      >
        {isShort && <InlineSectionBar>{sectionBar}</InlineSectionBar>}
        {!keyControl.isFixed && (
          <IconButton
            icon="restore"
            label={keyControl.resetLabel}
            disabled={!keyControl.canReset}
            onPress={keyControl.reset}
          />
        )}
        {headerActions}
      </ChartHeader>
      {!isShort && sectionBar}
      <SwipeArea onPrevious={row?.onPrevious} onNext={row?.onNext}>
        <ChartBody
          ref={bodyRef}
          song={song}
          chart={chart}
          notes={notes}
          roleText={isRoleInBar ? null : roleText}
          rowNote={row?.item.notes}
          currentSectionIndex={currentSection.index}
          sectionJump={currentSection.jump}
          onSectionChange={currentSection.setIndex}
          onEdgeReached={direction => changeSong(row, direction)}
          {...autoScroll.scrollProps}
        />
      </SwipeArea>
      <ChartFooter>
        {song.chartType === 'pdf' && <PdfNotice song={song} />}
        {metronomeMode !== 'off' && <MetronomeBar song={song} />}
        {autoScroll.status !== 'off' && (
          <AutoScrollBar songId={song.id} autoScroll={autoScroll} />
        )}
        {setlistBar}
        <ChartToolbar
          song={song}
          chart={chart}
          keyControl={keyControl}
          autoScroll={autoScroll}
        />
      </ChartFooter>
      {notes.editor}
    </Column>
  );
}

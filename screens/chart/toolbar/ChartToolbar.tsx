import { useCallback, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Song } from '../../../model/types';
import type { Chart } from '../../../music';
import { metrics, Row } from '../../../theme';
import type { AutoScroll } from '../hooks/useAutoScroll';
import { useCompactLayout } from '../hooks/useCompactLayout';
import type { KeyControl } from '../hooks/useKeySetting';
import { DisplaySheet } from '../sheets/DisplaySheet';
import { KeySheet } from '../sheets/KeySheet';
import { DeferredControls } from '../stage/DeferredControls';
import { useStage } from '../stage/stageContext';
import { KeyControls } from './KeyControls';
import { ToolButtons } from './ToolButtons';

const Bar = styled(Row)<{ $isNarrow: boolean; $isShort: boolean }>`
  padding: ${({ $isShort }) => ($isShort ? 2 : 8)}px
    ${({ $isNarrow }) => ($isNarrow ? 2 : 6)}px;
`;

type Props = {
  song: Song;
  chart: Chart;
  keyControl: KeyControl;
  autoScroll: AutoScroll;
};

export function ChartToolbar({
  song,
  chart,
  keyControl,
  autoScroll,
}: Props): ReactElement {
  const { metronomeMode, setMetronomeMode } = useStage();
  const { isNarrow, isShort } = useCompactLayout();
  const [openSheet, setOpenSheet] = useState<'key' | 'display' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openDisplay = useCallback(() => setOpenSheet('display'), []);
  return (
    <>
      <Bar
        role="toolbar"
        $gap={0}
        $spread
        $isNarrow={isNarrow}
        $isShort={isShort}
      >
        <DeferredControls height={metrics.controlHeight}>
          <KeyControls
            keySetting={keyControl.setting}
            disabled={keyControl.isFixed}
            onStepKey={keyControl.step}
            onOpenKeySheet={() => setOpenSheet('key')}
          />
          <ToolButtons
            isNarrow={isNarrow}
            isAutoScrollOn={autoScroll.status !== 'off'}
            isMetronomeOn={metronomeMode !== 'off'}
            onOpenDisplay={openDisplay}
            onToggleAutoScroll={autoScroll.toggle}
            onMetronomeModeChange={setMetronomeMode}
          />
        </DeferredControls>
      </Bar>
      {openSheet === 'key' && (
        <KeySheet song={song} keyControl={keyControl} onClose={closeSheet} />
      )}
      {openSheet === 'display' && (
        <DisplaySheet song={song} chart={chart} onClose={closeSheet} />
      )}
    </>
  );
}

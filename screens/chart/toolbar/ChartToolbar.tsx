import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/IconButton';
import type { Song } from '../../../model/types';
import type { Chart } from '../../../music';
import { Row } from '../../../theme';
import type { AutoScroll } from '../hooks/useAutoScroll';
import { useCompactLayout } from '../hooks/useCompactLayout';
import type { KeyControl } from '../hooks/useKeySetting';
import { DisplaySheet } from '../sheets/DisplaySheet';
import { KeySheet } from '../sheets/KeySheet';
import { useStage } from '../stage/stageContext';
import { KeyControls } from './KeyControls';

const Bar = styled(Row)<{ $isNarrow: boolean; $isShort: boolean }>`
  padding: ${({ $isShort }) => ($isShort ? 2 : 8)}px
    ${({ $isNarrow }) => ($isNarrow ? 2 : 6)}px;
`;

type Props = {
  song: Song;
  chart: Chart;
  keyControl: KeyControl;
  autoScroll: AutoScroll;
  /** An icon button at the end. */
  children?: ReactNode;
};

export function ChartToolbar({
  song,
  chart,
  keyControl,
  autoScroll,
  children,
}: Props): ReactElement {
  const { metronomeMode, setMetronomeMode } = useStage();
  const { isNarrow, isShort } = useCompactLayout();
  const [openSheet, setOpenSheet] = useState<'key' | 'display' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isMetronomeOn = metronomeMode !== 'off';
  return (
    <>
      <Bar
        role="toolbar"
        $gap={0}
        $spread
        $isNarrow={isNarrow}
        $isShort={isShort}
      >
        <KeyControls
          keySetting={keyControl.setting}
          disabled={keyControl.isFixed}
          onStepKey={keyControl.step}
          onOpenKeySheet={() => setOpenSheet('key')}
        />
        <Row $gap={isNarrow ? 0 : 1}>
          <IconButton
            icon="format-size"
            label="Display"
            onPress={() => setOpenSheet('display')}
          />
          <IconButton
            icon="arrow-down-bold-box-outline"
            label="Auto-scroll"
            isOn={autoScroll.status !== 'off'}
            onPress={autoScroll.toggle}
          />
          <IconButton
            icon="metronome"
            label="Metronome"
            isOn={isMetronomeOn}
            onPress={() => setMetronomeMode(isMetronomeOn ? 'off' : 'silent')}
          />
          {children}
        </Row>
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

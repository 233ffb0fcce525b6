import { memo, type ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../theme';
import { NotesSwitch } from '../notes/NotesSwitch';
import type { MetronomeMode } from '../stage/stageContext';

type Props = {
  isNarrow: boolean;
  isAutoScrollOn: boolean;
  isMetronomeOn: boolean;
  onOpenDisplay: () => void;
  onToggleAutoScroll: () => void;
  onMetronomeModeChange: (mode: MetronomeMode) => void;
};

/** Memoized, so that a key change does not render it. */
export const ToolButtons = memo(function ToolButtonsView({
  isNarrow,
  isAutoScrollOn,
  isMetronomeOn,
  onOpenDisplay,
  onToggleAutoScroll,
  onMetronomeModeChange,
}: Props): ReactElement {
  return (
    <Row $gap={isNarrow ? 0 : 1}>
      <IconButton icon="format-size" label="Display" onPress={onOpenDisplay} />
      <IconButton
        icon="arrow-down-bold-box-outline"
        label="Auto-scroll"
        isOn={isAutoScrollOn}
        onPress={onToggleAutoScroll}
      />
      <IconButton
        icon="metronome"
        label="Metronome"
        isOn={isMetronomeOn}
        onPress={() => onMetronomeModeChange(isMetronomeOn ? 'off' : 'silent')}
      />
      {!isNarrow && <NotesSwitch />}
    </Row>
  );
});

import { useState, type ReactElement } from 'react';
import { BeatIndicator } from '../../../components/BeatIndicator';
import { IconButton } from '../../../components/IconButton';
import type { Song } from '../../../model/types';
import { getBeatsPerBar, MAX_BPM, MIN_BPM } from '../../../music';
import { useMetronome, type MetronomeOptions } from '../../common/useMetronome';
import { useStage } from '../stage/stageContext';
import { ControlBar } from './ControlBar';

/** For a song that states no tempo. */
const DEFAULT_BPM = 80;

/** A leaf component, because it renders on every beat. */
function Beat(options: MetronomeOptions): ReactElement {
  const beatIndex = useMetronome(options);
  return (
    <BeatIndicator
      beatsPerBar={options.beatsPerBar}
      beatIndex={beatIndex}
      size={options.beatsPerBar > 4 ? 16 : 24}
    />
  );
}

/** The beat at the song's tempo. An adjusted tempo lasts while the bar is open. */
export function MetronomeBar({ song }: { song: Song }): ReactElement {
  const { metronomeMode, setMetronomeMode } = useStage();
  const [adjustedBpm, setAdjustedBpm] = useState<number | null>(null);
  const bpm = adjustedBpm ?? song.bpm ?? DEFAULT_BPM;
  const isSoundOn = metronomeMode === 'audible';
  return (
    <ControlBar
      label="tempo"
      value={bpm}
      valueText={`${bpm} BPM`}
      minimum={MIN_BPM}
      maximum={MAX_BPM}
      onChange={setAdjustedBpm}
    >
      <IconButton
        icon={isSoundOn ? 'volume-high' : 'volume-off'}
        label="Metronome sound"
        color="textSecondary"
        isOn={isSoundOn}
        onPress={() => setMetronomeMode(isSoundOn ? 'silent' : 'audible')}
      />
      <Beat
        isRunning
        isSoundOn={isSoundOn}
        bpm={bpm}
        beatsPerBar={getBeatsPerBar(song.timeSig)}
      />
    </ControlBar>
  );
}

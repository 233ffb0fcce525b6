import { useState, type ReactElement } from 'react';
import { BeatIndicator } from '../../../components/BeatIndicator';
import { IconButton } from '../../../components/IconButton';
import type { Song } from '../../../model/types';
import {
  MAX_BEATS_PER_BAR,
  MAX_BPM,
  MIN_BEATS_PER_BAR,
  MIN_BPM,
} from '../../../music';
import { useMetronome, type MetronomeOptions } from '../../shared/useMetronome';
import { useStage } from '../stage/stageContext';
import { ControlBar } from './ControlBar';

/** For a song that states no tempo or time signature. */
const DEFAULT_BPM = 80;
const DEFAULT_BEATS_PER_BAR = 4;

function getBeatsPerBar(timeSig: string | null): number {
  const beatCount = parseInt(timeSig ?? '', 10) || DEFAULT_BEATS_PER_BAR;
  return Math.min(MAX_BEATS_PER_BAR, Math.max(MIN_BEATS_PER_BAR, beatCount));
}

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

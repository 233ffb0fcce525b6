import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { formatKeySetting } from '../../model/chartKey';
import type { Song } from '../../model/types';
import { isSameKey, spellKey, stepKey } from '../../music';
import { useAppSelector } from '../../store/hooks';
import { selectChartPrefs } from '../../store/preferences/selectors';
import { selectUser } from '../../store/session/selectors';
import { Column } from '../../theme';
import { ChartHeader } from './ChartHeader';
import { ChartToolbar } from './ChartToolbar';
import { EmptyChart } from './EmptyChart';
import { useDisplayedChart } from './hooks/useDisplayedChart';
import { useKeySetting } from './hooks/useKeySetting';
import { KeyControls } from './KeyControls';
import { DisplaySheet } from './sheets/DisplaySheet';
import { KeySheet } from './sheets/KeySheet';
import { TextChart } from './TextChart';

type Props = { song: Song; onBack: () => void };

function formatTempo({ bpm, timeSig }: Song): string {
  return [bpm && `${bpm} BPM`, timeSig].filter(Boolean).join(' · ');
}

/** A loaded chart with its header, toolbar and sheets. */
export function ChartPlayer({ song, onBack }: Props): ReactElement {
  const accidentalPref = useAppSelector(
    state => selectUser(state)?.accidentalPref ?? 'auto',
  );
  const { fontSize } = useAppSelector(state =>
    selectChartPrefs(state, song.id),
  );
  const [{ key, capo }, changeKeySetting] = useKeySetting(song);
  const keySetting = { key: spellKey(key, accidentalPref), capo };
  const chart = useDisplayedChart(song, keySetting, accidentalPref);
  const [openSheet, setOpenSheet] = useState<'key' | 'display' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Column $fill>
      <ChartHeader
        title={song.title}
        keyText={formatKeySetting(keySetting)}
        tempoText={formatTempo(song)}
        onBack={onBack}
      >
        <IconButton
          icon="restore"
          label="Reset to original key"
          disabled={isSameKey(key, song.originalKey)}
          onPress={() => changeKeySetting({ key: song.originalKey })}
        />
      </ChartHeader>
      {chart.sections.length > 0 ? (
        <TextChart chart={chart} fontSize={fontSize} />
      ) : (
        <EmptyChart />
      )}
      <ChartToolbar
        keyControls={
          <KeyControls
            keySetting={keySetting}
            onStepKey={semitones =>
              changeKeySetting({ key: stepKey(key, semitones) })
            }
            onOpenKeySheet={() => setOpenSheet('key')}
          />
        }
      >
        <IconButton
          icon="format-size"
          label="Display"
          onPress={() => setOpenSheet('display')}
        />
      </ChartToolbar>
      {openSheet === 'key' && (
        <KeySheet
          keySetting={keySetting}
          originalKey={song.originalKey}
          accidentalPref={accidentalPref}
          onChange={changeKeySetting}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'display' && (
        <DisplaySheet songId={song.id} onClose={closeSheet} />
      )}
    </Column>
  );
}

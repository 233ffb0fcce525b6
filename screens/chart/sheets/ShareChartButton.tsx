import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import type { KeySetting } from '../../../model/chartKey';
import type { Song } from '../../../model/types';
import { formatChartAsText } from '../../../music';
import { useShareText } from '../../common/useShareText';
import { useAccidentalPref } from '../hooks/useAccidentalPref';

type Props = { song: Song; keySetting: KeySetting; onPress: () => void };

/** Shares the chart as chords over lyrics, in the key and capo shown. */
export function ShareChartButton({
  song,
  keySetting,
  onPress,
}: Props): ReactElement {
  const shareText = useShareText();
  const accidentalPref = useAccidentalPref();

  function shareChart(): void {
    onPress();
    const text = formatChartAsText(
      { ...song, chartText: song.chartText ?? '' },
      { ...keySetting, accidentalPref },
    );
    shareText(text, song.title);
  }

  return (
    <Button
      variant="text"
      icon="export-variant"
      label={`Share in ${keySetting.key}`}
      onPress={shareChart}
    />
  );
}

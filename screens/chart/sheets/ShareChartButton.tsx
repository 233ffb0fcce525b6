import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { useDevice } from '../../../contexts';
import type { KeySetting } from '../../../model/chartKey';
import type { Song } from '../../../model/types';
import { formatChartAsText } from '../../../music';
import { useAccidentalPref } from '../hooks/useAccidentalPref';

type Props = { song: Song; keySetting: KeySetting; onPress: () => void };

/** Shares the chart as chords over lyrics, in the key and capo shown. */
export function ShareChartButton({
  song,
  keySetting,
  onPress,
}: Props): ReactElement {
  const { shareSheet } = useDevice();
  const showToast = useShowToast();
  const accidentalPref = useAccidentalPref();

  function shareChart(): void {
    onPress();
    const text = formatChartAsText(
      { ...song, chartText: song.chartText ?? '' },
      { ...keySetting, accidentalPref },
    );
    shareSheet.shareText(text, song.title).catch(() =>
      showToast({
        message: "Couldn't open sharing. Try again.",
        isError: true,
      }),
    );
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

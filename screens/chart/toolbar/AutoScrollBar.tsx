import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { MAX_SCROLL_SPEED, MIN_SCROLL_SPEED } from '../../../model/autoScroll';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectChartPrefs } from '../../../store/preferences/selectors';
import { updateChartPrefs } from '../../../store/preferences/thunks';
import { COMPACT_FONT_SCALE, Secondary } from '../../../theme';
import type { AutoScroll } from '../hooks/useAutoScroll';
import { ControlBar } from './ControlBar';

type Props = { songId: string; autoScroll: AutoScroll };

export function AutoScrollBar({ songId, autoScroll }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const speed = useAppSelector(
    state => selectChartPrefs(state, songId).scrollSpeed,
  );
  const isPaused = autoScroll.status === 'paused';
  return (
    <ControlBar
      label="scroll speed"
      value={speed}
      valueText={`Speed ${speed}`}
      minimum={MIN_SCROLL_SPEED}
      maximum={MAX_SCROLL_SPEED}
      onChange={scrollSpeed =>
        dispatch(updateChartPrefs(songId, { scrollSpeed }))
      }
    >
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume scrolling' : 'Pause scrolling'}
        color="accentText"
        onPress={autoScroll.togglePause}
      />
      <Secondary
        accessibilityLiveRegion="polite"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        $color={isPaused ? 'warning' : 'textSecondary'}
      >
        {isPaused ? 'Tap to resume' : 'Scrolling'}
      </Secondary>
    </ControlBar>
  );
}

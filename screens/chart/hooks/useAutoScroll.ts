import { useCallback, useRef, useState } from 'react';
import { getAutoScrollSpeed } from '../../../model/autoScroll';
import { useAppSelector } from '../../../store/hooks';
import { selectChartPrefs } from '../../../store/preferences/selectors';
import { useIsScreenActive } from '../../common/useIsScreenActive';
import type { ScrollProps } from '../body/types';

export type AutoScroll = {
  status: 'off' | 'running' | 'paused';
  toggle: () => void;
  togglePause: () => void;
  scrollProps: Omit<ScrollProps, 'ref' | 'onEdgeReached'>;
};

/** Auto-scroll pauses on a touch, resumes on the next tap, and stops at the end. */
export function useAutoScroll(songId: string): AutoScroll {
  const [status, setStatus] = useState<AutoScroll['status']>('off');
  const isScreenActive = useIsScreenActive();
  const speed = useAppSelector(state => {
    const { scrollSpeed, fontSize } = selectChartPrefs(state, songId);
    return getAutoScrollSpeed(scrollSpeed, fontSize);
  });
  // The touch that pauses also ends as a tap, which must not resume.
  const canTapResumeRef = useRef(false);

  function handleTouchStart(): void {
    canTapResumeRef.current = status === 'paused';
    if (status === 'running') {
      setStatus('paused');
    }
  }

  function handleTap(): void {
    if (canTapResumeRef.current) {
      setStatus('running');
    }
  }

  return {
    status,
    toggle: useCallback(
      () => setStatus(current => (current === 'off' ? 'running' : 'off')),
      [],
    ),
    togglePause: () => setStatus(status === 'running' ? 'paused' : 'running'),
    scrollProps: {
      autoScrollSpeed: status === 'running' && isScreenActive ? speed : 0,
      onTouchStart: handleTouchStart,
      onTap: handleTap,
      onAutoScrollEnd: useCallback(() => setStatus('off'), []),
    },
  };
}

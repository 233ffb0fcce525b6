import type { ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { useAppSelector } from '../../../store/hooks';
import {
  selectIsLiveConnected,
  selectLiveError,
} from '../../../store/liveSet/selectors';
import { useLeaderName } from './useLeaderName';
import type { LiveSet } from './useLiveSet';

/** Who is leading, and the one action that fits: follow, or stop. */
export function LiveBanner({
  liveSet,
}: {
  liveSet: LiveSet;
}): ReactElement | null {
  const isConnected = useAppSelector(selectIsLiveConnected);
  const error = useAppSelector(selectLiveError);
  const leaderName = useLeaderName(liveSet);
  const { mode } = liveSet;

  if (mode === 'leading' || mode === 'following') {
    const followingStatus = leaderName
      ? `Following ${leaderName}`
      : 'Waiting for a leader';
    const status = mode === 'leading' ? "You're leading" : followingStatus;
    return (
      <Banner
        icon={isConnected ? 'access-point' : 'access-point-off'}
        tone={isConnected ? 'accent' : 'warning'}
        message={`${isConnected ? status : 'Reconnecting'} · Stop ${mode}`}
        onPress={liveSet.stop}
      />
    );
  }
  if (error) {
    return (
      <Banner
        icon="alert-circle-outline"
        tone="error"
        message={`${error} Tap to dismiss.`}
        onPress={liveSet.stop}
      />
    );
  }
  if (mode === 'idle' && leaderName) {
    return (
      <Banner
        icon="access-point"
        tone="neutral"
        message={`${leaderName} is leading · Follow`}
        onPress={liveSet.startFollowing}
      />
    );
  }
  return null;
}

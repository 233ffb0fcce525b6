import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type {
  LivePosition,
  SetlistItem,
  SetPosition,
} from '../../../model/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectIsLeading,
  selectLivePosition,
} from '../../../store/liveSet/selectors';
import {
  sendLeadPosition,
  stopLeading,
  watchService,
} from '../../../store/liveSet/thunks';

export type LiveSet = {
  /** `optedOut` is `idle` after the player has stopped following, and is no longer invited. */
  mode: 'idle' | 'optedOut' | 'following' | 'leading';
  /** The position of another device that is leading. */
  leaderPosition: LivePosition | null;
  startLeading: () => void;
  startFollowing: () => void;
  stop: () => void;
  /** Records where this player is, and moves the followers there while leading. */
  reportPosition: (position: SetPosition) => void;
};

type Options = {
  serviceId: string;
  items: SetlistItem[];
  onItemChange: (itemId: string) => void;
};

/** Leading or following a service. A follower is taken to the leader's song on each move. */
export function useLiveSet({
  serviceId,
  items,
  onItemChange,
}: Options): LiveSet {
  const dispatch = useAppDispatch();
  const isLeading = useAppSelector(selectIsLeading);
  const leaderPosition = useAppSelector(selectLivePosition);
  const [choice, setChoice] = useState<'idle' | 'optedOut' | 'following'>(
    'idle',
  );
  const ownPositionRef = useRef<SetPosition>(null);
  const mode = isLeading ? 'leading' : choice;
  useFocusEffect(
    useCallback(() => dispatch(watchService(serviceId)), [dispatch, serviceId]),
  );

  // The leader can open a row that has not synced to this device yet.
  const isLeaderItemKnown = items.some(
    item => item.id === leaderPosition?.itemId,
  );
  const openItem = useEffectEvent(onItemChange);
  useEffect(() => {
    if (mode === 'following' && leaderPosition && isLeaderItemKnown) {
      openItem(leaderPosition.itemId);
    }
  }, [mode, leaderPosition, isLeaderItemKnown]);

  return {
    mode,
    leaderPosition,
    startLeading() {
      setChoice('idle');
      if (ownPositionRef.current) {
        dispatch(sendLeadPosition(ownPositionRef.current));
      }
    },
    startFollowing() {
      setChoice('following');
    },
    stop() {
      if (mode === 'following') {
        setChoice('optedOut');
      } else {
        dispatch(stopLeading());
      }
    },
    reportPosition(position) {
      ownPositionRef.current = position;
      if (isLeading) {
        dispatch(sendLeadPosition(position));
      }
    },
  };
}

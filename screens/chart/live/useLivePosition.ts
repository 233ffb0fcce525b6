import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import type { SetPosition } from '../../../model/types';
import type { SetlistRow } from '../setlist/types';

const NO_POSITION: Partial<SetPosition> = {};

/** Reports the open row's section and key, for the followers of a player who leads. */
export function useReportPosition(
  row: SetlistRow | undefined,
  sectionIndex: number,
  key: string | undefined,
): void {
  const itemId = row?.item.id;
  const report = useEffectEvent((position: SetPosition) =>
    row?.liveSet.reportPosition(position),
  );
  useEffect(() => {
    if (itemId && key) {
      report({ itemId, sectionIndex, key });
    }
  }, [itemId, sectionIndex, key]);
}

type FollowHandlers = {
  onKeyChange: (key: string) => void;
  onSectionChange: (sectionIndex: number) => void;
};

/** Applies the leader's moves within the open row. The chart stays as it is when they stop arriving. */
export function useFollowPosition(
  row: SetlistRow | undefined,
  handlers: FollowHandlers,
): void {
  const position =
    row?.liveSet.mode === 'following' ? row.liveSet.leaderPosition : null;
  const { key, sectionIndex } =
    position && position.itemId === row?.item.id ? position : NO_POSITION;
  const changeKey = useEffectEvent(handlers.onKeyChange);
  const changeSection = useEffectEvent(handlers.onSectionChange);

  // Layout effects, so that a new song is never painted in the wrong key or section.
  useLayoutEffect(() => {
    if (key !== undefined) {
      changeKey(key);
    }
  }, [key]);
  useLayoutEffect(() => {
    if (sectionIndex !== undefined) {
      changeSection(sectionIndex);
    }
  }, [sectionIndex]);
}

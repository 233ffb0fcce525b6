import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import {
  findSectionIndex,
  getSectionReference,
} from '../../../model/sectionReference';
import type { ChartSection } from '../../../music';
import type { SetlistRow } from '../setlist/types';

type OwnPosition = {
  sections: ChartSection[];
  sectionIndex: number;
  key: string | undefined;
};

/** Reports the open row's section and key, for the followers of a player who leads. */
export function useReportPosition(
  row: SetlistRow | undefined,
  { sections, sectionIndex, key }: OwnPosition,
): void {
  const itemId = row?.item.id;
  const reportPosition = useEffectEvent(() => {
    if (row && key) {
      row.liveSet.reportPosition({
        itemId: row.item.id,
        key,
        ...getSectionReference(sections, sectionIndex),
      });
    }
  });
  useEffect(() => reportPosition(), [itemId, sections, sectionIndex, key]);
}

type FollowOptions = {
  sections: ChartSection[];
  onKeyChange: (key: string) => void;
  onSectionChange: (sectionIndex: number) => void;
};

/** Applies the leader's moves within the open row. The chart stays as it is when they stop arriving. */
export function useFollowPosition(
  row: SetlistRow | undefined,
  { sections, onKeyChange, onSectionChange }: FollowOptions,
): void {
  const leaderPosition =
    row?.liveSet.mode === 'following' ? row.liveSet.leaderPosition : null;
  const position =
    leaderPosition?.itemId === row?.item.id ? leaderPosition : null;
  const key = position?.key;
  const sectionIndex = position
    ? findSectionIndex(sections, position)
    : undefined;
  const changeKey = useEffectEvent(onKeyChange);
  const changeSection = useEffectEvent(onSectionChange);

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

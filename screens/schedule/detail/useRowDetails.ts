import { formatOwnRoles } from '../../../model/assignments';
import { formatSectionOrder } from '../../../model/sectionSteps';
import { formatAssignedPeople } from '../../../model/serviceText';
import type { SetlistItem, SongSummary } from '../../../model/types';
import { isSameKey } from '../../../music';
import { useAppSelector } from '../../../store/hooks';
import { selectOwnUserId } from '../../../store/schedule/selectors';
import { selectMembersById } from '../../../store/teams/selectors';
import type { ColorName, FontName } from '../../../theme';

export type RowDetail = { text: string; color?: ColorName; font?: FontName };

function getChartDetail(
  item: SetlistItem,
  song: SongSummary | undefined,
): RowDetail {
  if (song?.chartType !== 'pdf') {
    return { text: formatSectionOrder(item.sectionOrder ?? []) };
  }
  return isSameKey(item.key, song.originalKey)
    ? { text: 'PDF chart' }
    : { text: `PDF chart is in ${song.originalKey}`, color: 'warning' };
}

/** Returns the lines under a setlist row's title. */
export function useRowDetails(
  item: SetlistItem,
  song: SongSummary | undefined,
): RowDetail[] {
  const userId = useAppSelector(selectOwnUserId);
  const membersById = useAppSelector(selectMembersById);
  const people = formatAssignedPeople(item.assignments, membersById, userId);
  const ownRoles = formatOwnRoles(item.assignments, userId) ?? '';
  const details: RowDetail[] = [
    { text: people || ownRoles ? people : 'No one assigned' },
    { text: ownRoles, color: 'accentText', font: 'semiBold' },
    getChartDetail(item, song),
    { text: item.notes ?? '', color: 'warning' },
  ];
  return details.filter(({ text }) => text !== '');
}

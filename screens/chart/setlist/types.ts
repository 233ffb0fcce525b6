import type { SetlistItem } from '../../../model/types';
import type { LiveSet } from '../live/useLiveSet';

/** What a chart knows about the setlist row that it was opened from. */
export type SetlistRow = {
  item: SetlistItem;
  /** True when this user made the last change to the service, so it needs no confirmation. */
  isOwnEdit: boolean;
  /** Such as "You: Keys"; null when the user is not assigned. */
  roleText: string | null;
  liveSet: LiveSet;
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
};

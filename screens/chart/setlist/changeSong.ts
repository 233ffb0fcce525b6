import type { PedalDirection } from '../../../services/device/types';
import type { SetlistRow } from './types';

/** Opens the next or previous song, if the chart is in a set that has one. */
export function changeSong(
  row: SetlistRow | undefined,
  direction: PedalDirection,
): void {
  const openSong = direction === 'forward' ? row?.onNext : row?.onPrevious;
  openSong?.();
}

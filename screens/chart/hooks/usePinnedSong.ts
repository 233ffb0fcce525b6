import { useState } from 'react';
import type { Song } from '../../../model/types';

/** The first version of the song that loaded: an open chart never changes under the player. */
export function usePinnedSong(latestSong: Song | undefined): Song | undefined {
  const [pinnedSong, setPinnedSong] = useState(latestSong);
  if (!pinnedSong && latestSong) {
    setPinnedSong(latestSong);
  }
  return pinnedSong;
}

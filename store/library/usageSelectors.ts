import { createSelector } from '@reduxjs/toolkit';
import { countUses, getSongUsage } from '../../model/songUsage';
import type { SongSummary } from '../../model/types';
import {
  selectServicesBySongId,
  selectSongServices,
} from '../services/selectors';
import { selectSongs } from '../songs/selectors';
import { selectTimeZone } from '../teams/selectors';
import type { RootState } from '../types';

export type UsageReportRow = { song: SongSummary; useCount: number };

const selectNow = (state: RootState): number => state.clock;

export const selectSongUsage = createSelector(
  [selectSongServices, selectNow, selectTimeZone],
  getSongUsage,
);

const selectLibraryUsage = createSelector(
  [selectSongs, selectServicesBySongId, selectNow, selectTimeZone],
  (songs, servicesBySongId, now, timeZone) =>
    songs.map(song => ({
      song,
      usage: getSongUsage(servicesBySongId[song.id] ?? [], now, timeZone),
    })),
);

/** Returns the songs sung from `startDate` to `endDate`, most sung first. */
export const selectUsageReport = createSelector(
  [
    selectLibraryUsage,
    (_state: RootState, startDate: string) => startDate,
    (_state: RootState, _startDate: string, endDate: string) => endDate,
  ],
  (libraryUsage, startDate, endDate): UsageReportRow[] =>
    libraryUsage
      .map(({ song, usage }) => ({
        song,
        useCount: countUses(usage, startDate, endDate),
      }))
      .filter(({ useCount }) => useCount > 0)
      .sort((left, right) => right.useCount - left.useCount),
);

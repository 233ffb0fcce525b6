import { createSelector } from '@reduxjs/toolkit';
import { getSongIds } from '../../model/services';
import type { ById, SongSummary } from '../../model/types';
import { selectMutationsByRecord, selectTables } from '../cache/selectors';
import { selectSettings } from '../preferences/selectors';
import { selectService, selectUpcomingServices } from '../services/selectors';
import { selectSongsById } from '../songs/selectors';
import { selectFirstSyncStatus } from '../sync/selectors';
import type { RootState } from '../types';

export interface DownloadProgress {
  storedCount: number;
  totalCount: number;
}

const selectChartVersions = (state: RootState): ById<number> =>
  selectTables(state).chartVersions;

/** Returns a predicate: whether a song's latest chart, with its PDF if any, is in storage. */
const selectReadinessCheck = createSelector(
  [
    selectSongsById,
    selectChartVersions,
    selectMutationsByRecord,
    (state: RootState) => selectTables(state).pdfFiles,
  ],
  (songsById, chartVersions, mutationsByRecord, pdfFiles) => {
    const hasChart = ({ id, version }: SongSummary): boolean =>
      mutationsByRecord[id]?.at(-1)?.action === 'save' ||
      (chartVersions[id] ?? 0) >= version;
    const hasFile = ({ chartType, pdfFileKey }: SongSummary): boolean =>
      chartType !== 'pdf' || (pdfFileKey ?? '') in pdfFiles;
    return (songId: string): boolean => {
      const song = songsById[songId];
      return song !== undefined && hasChart(song) && hasFile(song);
    };
  },
);

export const selectIsSongReadyOffline = (
  state: RootState,
  songId: string,
): boolean => selectReadinessCheck(state)(songId);

export const selectServiceDownload = createSelector(
  [selectService, selectSongsById, selectReadinessCheck, selectFirstSyncStatus],
  (service, songsById, isSongReady, firstSyncStatus): DownloadProgress => {
    // An unknown song is a deleted one only after the first sync's last page.
    const songIds = getSongIds(service ? [service] : []).filter(
      songId => songsById[songId] || firstSyncStatus !== 'done',
    );
    return {
      storedCount: songIds.filter(isSongReady).length,
      totalCount: songIds.length,
    };
  },
);

export const selectLibraryDownload = createSelector(
  [selectSongsById, selectReadinessCheck],
  (songsById, isSongReady): DownloadProgress => {
    const songIds = Object.keys(songsById);
    return {
      storedCount: songIds.filter(isSongReady).length,
      totalCount: songIds.length,
    };
  },
);

/** Returns the songs that belong on the device, the next service's first. */
export const selectSongsToKeep = createSelector(
  [
    selectSongsById,
    selectUpcomingServices,
    selectChartVersions,
    (state: RootState) => selectSettings(state).keepLibraryOffline,
  ],
  (songsById, services, chartVersions, keepsLibrary): SongSummary[] => {
    const songIds = new Set([
      ...getSongIds(services.filter(({ status }) => status !== 'cancelled')),
      ...Object.keys(chartVersions),
      ...(keepsLibrary ? Object.keys(songsById) : []),
    ]);
    return [...songIds]
      .map(songId => songsById[songId])
      .filter(song => song !== undefined);
  },
);

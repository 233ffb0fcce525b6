import { createSelector } from '@reduxjs/toolkit';
import { getValues } from '../../model/byId';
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

/** Returns the songs whose latest chart, with its PDF if any, is in storage. */
const selectReadySongIds = createSelector(
  [
    selectSongsById,
    selectChartVersions,
    selectMutationsByRecord,
    (state: RootState) => selectTables(state).pdfFiles,
  ],
  (
    songsById,
    chartVersions,
    mutationsByRecord,
    pdfFiles,
  ): ReadonlySet<string> => {
    const hasChart = ({ id, version }: SongSummary): boolean =>
      mutationsByRecord[id]?.at(-1)?.action === 'save' ||
      (chartVersions[id] ?? 0) >= version;
    const hasFile = ({ chartType, pdfFileKey }: SongSummary): boolean =>
      chartType !== 'pdf' || (pdfFileKey ?? '') in pdfFiles;
    const songs = getValues(songsById).filter(
      song => hasChart(song) && hasFile(song),
    );
    return new Set(songs.map(({ id }) => id));
  },
);

export const selectIsSongReadyOffline = (
  state: RootState,
  songId: string,
): boolean => selectReadySongIds(state).has(songId);

export const selectServiceDownload = createSelector(
  [selectService, selectSongsById, selectReadySongIds, selectFirstSyncStatus],
  (service, songsById, readySongIds, firstSyncStatus): DownloadProgress => {
    // An unknown song is a deleted one only after the first sync's last page.
    const songIds = getSongIds(service ? [service] : []).filter(
      songId => songsById[songId] || firstSyncStatus !== 'done',
    );
    return {
      storedCount: songIds.filter(songId => readySongIds.has(songId)).length,
      totalCount: songIds.length,
    };
  },
);

export const selectLibraryDownload = createSelector(
  [selectSongsById, selectReadySongIds],
  (songsById, readySongIds): DownloadProgress => ({
    storedCount: readySongIds.size,
    totalCount: Object.keys(songsById).length,
  }),
);

/** Returns the songs that belong on the device, the next service's first. */
export function selectSongsToKeep(state: RootState): SongSummary[] {
  const songsById = selectSongsById(state);
  const services = selectUpcomingServices(state).filter(
    ({ status }) => status !== 'cancelled',
  );
  const songIds = new Set([
    ...getSongIds(services),
    ...Object.keys(selectChartVersions(state)),
    ...(selectSettings(state).keepLibraryOffline ? Object.keys(songsById) : []),
  ]);
  return [...songIds].flatMap(songId => songsById[songId] ?? []);
}

import { createSelector } from '@reduxjs/toolkit';
import { getValues } from '../../model/byId';
import type { ById, Service, SongSummary } from '../../model/types';
import type { Edit, MutationFailure } from '../../services/sync/mutations';
import { selectMutationsByRecord, selectTables } from '../cache/selectors';
import { selectServicesById } from '../services/selectors';
import { selectSongsById } from '../songs/selectors';
import type { RootState } from '../types';

export interface UnsentEdit {
  action: Edit['action'];
  collection: Edit['collection'] | 'pdfUploads';
  recordId: string;
  /** The title of the song or service that the edit concerns, if any. */
  subjectTitle: string | undefined;
  failure: MutationFailure | null;
}

function getSubjectTitle(
  { record }: Edit,
  songsById: ById<SongSummary>,
  servicesById: ById<Service>,
): string | undefined {
  if ('title' in record) {
    return record.title;
  }
  if ('songId' in record) {
    return songsById[record.songId]?.title;
  }
  return 'serviceId' in record
    ? servicesById[record.serviceId]?.title
    : undefined;
}

const selectQueuedEdits = createSelector(
  [selectMutationsByRecord, selectSongsById, selectServicesById],
  (mutationsByRecord, songsById, servicesById): UnsentEdit[] =>
    getValues(mutationsByRecord).map(mutations => {
      const lastEdit = mutations[mutations.length - 1];
      return {
        recordId: lastEdit.record.id,
        action: lastEdit.action,
        collection: lastEdit.collection,
        subjectTitle: getSubjectTitle(lastEdit, songsById, servicesById),
        failure: mutations[0].failure,
      };
    }),
);

/** Returns one entry per record of the active team that has queued edits or an unsent PDF. */
export const selectUnsentEdits = createSelector(
  [
    selectQueuedEdits,
    (state: RootState) => selectTables(state).pdfUploads,
    selectSongsById,
  ],
  (queuedEdits, pdfUploads, songsById): UnsentEdit[] => [
    ...queuedEdits,
    ...getValues(pdfUploads)
      .filter(
        ({ songId }) => !queuedEdits.some(edit => edit.recordId === songId),
      )
      .map(({ songId, failure }): UnsentEdit => ({
        recordId: songId,
        action: 'send',
        collection: 'pdfUploads',
        subjectTitle: songsById[songId]?.title,
        failure: failure && {
          kind: 'refused',
          message: failure.message,
          serverRecord: null,
        },
      })),
  ],
);

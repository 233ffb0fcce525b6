import { createLocalError } from '../../model/errors';
import type { RsvpStatus, Service, ServiceFields } from '../../model/types';
import {
  changeServiceStatus,
  type StatusAction,
} from '../../services/api/services';
import { getRsvpId } from '../../services/sync/mutations';
import { applyOwnWrite } from '../../services/sync/outcomes';
import { getRecordMutations } from '../../services/sync/queue';
import { rebaseRecord } from '../../services/sync/rebase';
import { selectTeamTables } from '../cache/selectors';
import { commitChanges } from '../cache/thunks';
import { requireTeamId, requireUserId } from '../session/selectors';
import { sendQueue } from '../sync/sendQueue';
import { queueEdits } from '../sync/thunks';
import type { AppThunk, RootState } from '../types';
import { selectService } from './selectors';

function requireService(state: RootState, serviceId: string): Service {
  const service = selectService(state, serviceId);
  if (!service) {
    throw createLocalError('not_found');
  }
  return service;
}

/** Creates drafts in one transaction and resolves with their ids. */
export function createServices(
  fieldsList: readonly ServiceFields[],
): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { device }) => {
    const records = fieldsList.map((fields): Service => ({
      ...fields,
      id: device.generateUuid(),
      teamId: requireTeamId(getState()),
      status: 'draft',
      rsvps: [],
      version: 0,
      updatedAt: new Date().toISOString(),
      updatedBy: requireUserId(getState()),
    }));
    await dispatch(
      queueEdits(() =>
        records.map(record => ({
          action: 'save',
          collection: 'services',
          record,
        })),
      ),
    );
    return records.map(record => record.id);
  };
}

export function createService(
  fields: ServiceFields,
): AppThunk<Promise<string>> {
  return async dispatch => (await dispatch(createServices([fields])))[0];
}

/**
 * Applies `getFields` to the latest copy of the service. With `openedVersion`,
 * another device's edit since that version becomes a conflict.
 */
export function updateService(
  serviceId: string,
  getFields: (service: Service) => Partial<ServiceFields>,
  openedVersion?: number,
): AppThunk {
  return queueEdits(state => {
    const service = requireService(state, serviceId);
    const record: Service = {
      ...service,
      ...getFields(service),
      version: openedVersion ?? service.version,
      updatedAt: new Date().toISOString(),
      updatedBy: requireUserId(state),
    };
    return [{ action: 'save', collection: 'services', record }];
  });
}

export function deleteService(serviceId: string): AppThunk {
  return queueEdits(state => {
    const record = selectService(state, serviceId);
    return record ? [{ action: 'delete', collection: 'services', record }] : [];
  });
}

export function replyToService(
  serviceId: string,
  status: RsvpStatus,
): AppThunk {
  const record = { id: getRsvpId(serviceId), serviceId, status };
  return queueEdits(() => [{ action: 'send', collection: 'rsvps', record }]);
}

function changeStatus(serviceId: string, action: StatusAction): AppThunk {
  return async (dispatch, getState, { api, tasks }) => {
    const visibleService = requireService(getState(), serviceId);
    const { teamId } = visibleService;

    const sendQueueThenStatus = async (): Promise<void> => {
      await dispatch(sendQueue(teamId));
      const tables = selectTeamTables(getState(), teamId);
      if (getRecordMutations(tables, serviceId).length > 0) {
        throw createLocalError('unsent_edits');
      }
      const base = rebaseRecord(visibleService, tables.ownVersions[serviceId]);
      const service = await changeServiceStatus(api, action, base);
      await dispatch(
        commitChanges(teamId, currentTables =>
          applyOwnWrite(currentTables, 'services', base.version, service),
        ),
      );
    };

    try {
      // An edit made meanwhile must wait until it is rebased on the new version.
      await tasks.sync.runExclusive(sendQueueThenStatus);
    } finally {
      tasks.sync.run();
    }
  };
}

/** Needs a connection, and sends the queued edits first. */
export function publishService(serviceId: string): AppThunk {
  return changeStatus(serviceId, 'publish');
}

/** Needs a connection, and sends the queued edits first. */
export function cancelService(serviceId: string): AppThunk {
  return changeStatus(serviceId, 'cancel');
}

import { hasErrorCode } from '../../model/errors';
import type { Collection, FullRecords } from '../../model/types';
import type { ApiClient } from '../api/ApiClient';
import type { Mutation } from './mutations';

const COLLECTION_PATHS: Record<Collection, string> = {
  songs: '/songs',
  services: '/services',
  notes: '/notes',
  awayPeriods: '/away-periods',
};

/** Resolves with the record that the server returns, if it is one to cache. */
export async function sendMutation(
  api: ApiClient,
  { id, action, collection, record }: Mutation,
): Promise<FullRecords[Collection] | null> {
  const headers = { 'Idempotency-Key': id };
  if (collection === 'revisions') {
    await api.request({
      method: 'POST',
      url: `/songs/${record.songId}/revisions`,
      headers,
      data: record.fields,
      expectedProperty: 'id',
    });
    return null;
  }

  if (collection === 'rsvps') {
    return api.request({
      method: 'PUT',
      url: `/services/${record.serviceId}/rsvp`,
      headers,
      data: { status: record.status },
      expectedProperty: 'rsvps',
    });
  }

  const url = `${COLLECTION_PATHS[collection]}/${record.id}`;
  if (action === 'save') {
    // The server ignores read-only fields such as `updatedAt`.
    return api.request({
      method: 'PUT',
      url,
      headers,
      data: record,
      expectedProperty: 'version',
    });
  }
  try {
    const params = { version: record.version };
    await api.request({ method: 'DELETE', url, headers, params });
  } catch (error) {
    // A record whose creation was refused does not exist on the server.
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
  return null;
}

import { hasErrorCode } from '../../model/errors';
import type { Collection, FullRecords } from '../../model/types';
import type { ApiClient } from '../api/ApiClient';
import type { Mutation } from './mutations';

const COLLECTION_PATHS: Record<Collection, string> = {
  songs: '/songs',
  services: '/services',
};

/** Resolves with the saved record, or with null for a deletion. */
export async function sendMutation(
  api: ApiClient,
  { id, action, collection, record }: Mutation,
): Promise<FullRecords[Collection] | null> {
  const url = `${COLLECTION_PATHS[collection]}/${record.id}`;
  const headers = { 'Idempotency-Key': id };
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

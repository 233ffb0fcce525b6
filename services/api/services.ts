import type { Service } from '../../model/types';
import type { ApiClient } from './ApiClient';

export type StatusAction = 'publish' | 'cancel';

export function changeServiceStatus(
  api: ApiClient,
  action: StatusAction,
  { id, version }: Service,
): Promise<Service> {
  return api.request({
    method: 'POST',
    url: `/services/${id}/${action}`,
    data: { version },
    expectedProperty: 'version',
  });
}

import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import type { Service } from '../../model/types';

/** Marks a draft or a cancelled service; a published one needs no mark. */
export function StatusBadge({
  status,
}: Pick<Service, 'status'>): ReactElement | null {
  switch (status) {
    case 'draft':
      return <Badge label="Draft" tone="warning" />;
    case 'cancelled':
      return <Badge label="Cancelled" tone="error" />;
    case 'published':
      return null;
  }
}

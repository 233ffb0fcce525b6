import type { Role } from './types';

export const ROLE_LABELS: Record<Role, string> = {
  lead: 'Lead vocal',
  vocals: 'Vocals',
  keys: 'Keys',
  acoustic: 'Acoustic',
  electric: 'Electric',
  bass: 'Bass',
  drums: 'Drums',
  other: 'Other',
};

export const ROLES = Object.keys(ROLE_LABELS) as Role[];

const READING_ORDER: readonly Role[] = [
  'keys',
  'acoustic',
  'electric',
  'bass',
  'drums',
  'vocals',
  'lead',
  'other',
];

/** Names each role once, instruments first: "Keys, Lead vocal". */
export function formatRoles(roles: readonly Role[]): string {
  return READING_ORDER.filter(role => roles.includes(role))
    .map(role => ROLE_LABELS[role])
    .join(', ');
}

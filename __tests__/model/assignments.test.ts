import {
  applyAssignmentChange,
  formatOwnRoles,
  sortCandidates,
  toggleAssignment,
} from '../../model/assignments';
import type { Assignment, Member, Role } from '../../model/types';

const mayaKeys: Assignment = { userId: 'maya', role: 'keys' };
const mayaLead: Assignment = { userId: 'maya', role: 'lead' };
const joelDrums: Assignment = { userId: 'joel', role: 'drums' };

function buildMember(userId: string, instruments: Role[]): Member {
  return {
    userId,
    displayName: userId,
    instruments,
    role: 'member',
    joinedAt: '2026-01-04T18:00:00Z',
  };
}

describe('formatOwnRoles', () => {
  it('names each role once, instruments first', () => {
    expect(
      formatOwnRoles([mayaLead, mayaKeys, joelDrums, mayaKeys], 'maya'),
    ).toBe('You: Keys, Lead vocal');
  });

  it('returns null for a user with no role', () => {
    expect(formatOwnRoles([joelDrums], 'maya')).toBeNull();
  });
});

describe('toggleAssignment', () => {
  it("removes one role and keeps the user's other roles", () => {
    expect(toggleAssignment([mayaKeys, mayaLead], { ...mayaKeys })).toEqual([
      mayaLead,
    ]);
  });
});

describe('applyAssignmentChange', () => {
  it('keeps assignments that the change does not name', () => {
    expect(
      applyAssignmentChange([mayaKeys, joelDrums], [mayaKeys], [mayaLead]),
    ).toEqual([joelDrums, mayaLead]);
  });

  it('does not duplicate an assignment that is present', () => {
    expect(applyAssignmentChange([mayaKeys], [], [mayaKeys])).toEqual([
      mayaKeys,
    ]);
  });

  it('does not restore an unchanged assignment that is absent', () => {
    expect(
      applyAssignmentChange([], [mayaKeys], [mayaKeys, joelDrums]),
    ).toEqual([joelDrums]);
  });
});

describe('sortCandidates', () => {
  it('orders assigned members, then players of the role, then the rest', () => {
    const members = [
      buildMember('anna', ['vocals']),
      buildMember('joel', ['keys']),
      buildMember('maya', []),
    ];

    const candidates = sortCandidates(members, 'keys', [mayaKeys]);

    expect(candidates.map(({ userId }) => userId)).toEqual([
      'maya',
      'joel',
      'anna',
    ]);
  });
});

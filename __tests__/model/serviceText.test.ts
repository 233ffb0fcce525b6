import {
  formatAssignedPeople,
  formatDaysUntil,
  formatServiceStart,
  formatSetlistText,
} from '../../model/serviceText';
import type { Assignment, Member } from '../../model/types';
import {
  buildService,
  buildSetlistItem,
  buildSong,
} from '../support/factories';

function buildMembersById(
  namesById: Record<string, string>,
): Record<string, Member> {
  return Object.fromEntries(
    Object.entries(namesById).map(([userId, displayName]) => [
      userId,
      {
        userId,
        displayName,
        instruments: [],
        role: 'member',
        joinedAt: '2026-01-04T18:00:00Z',
      },
    ]),
  );
}

const membersById = buildMembersById({
  daniel: 'Daniel Kim',
  ruth: 'Ruth Torres',
  joel: 'Joel Park',
});
const assignments: Assignment[] = [
  { userId: 'ruth', role: 'vocals' },
  { userId: 'daniel', role: 'acoustic' },
  { userId: 'daniel', role: 'lead' },
  { userId: 'joel', role: 'drums' },
];

describe('formatServiceStart', () => {
  it('omits the current year', () => {
    expect(
      formatServiceStart(
        '2027-01-17T16:00:00Z',
        'America/Chicago',
        '2027-01-10',
      ),
    ).toBe('Sun, Jan 17 · 10:00 AM');
  });

  it('includes another year', () => {
    expect(
      formatServiceStart(
        '2027-01-01T01:00:00Z',
        'America/Chicago',
        '2027-01-10',
      ),
    ).toBe('Thu, Dec 31, 2026 · 7:00 PM');
  });
});

describe('formatDaysUntil', () => {
  it.each([
    ['2027-03-13', 'Today'],
    ['2027-03-14', 'Tomorrow'],
    ['2027-03-16', 'In 3 days'],
  ])('names %s', (localDate, expectedText) => {
    expect(formatDaysUntil(localDate, '2027-03-13')).toBe(expectedText);
  });
});

describe('formatAssignedPeople', () => {
  it('names the lead first and each person once', () => {
    expect(formatAssignedPeople(assignments, membersById)).toBe(
      'Daniel leads · Ruth, Joel',
    );
  });

  it('omits the excluded user', () => {
    expect(formatAssignedPeople(assignments, membersById, 'daniel')).toBe(
      'Ruth, Joel',
    );
  });

  it('omits a former member', () => {
    expect(
      formatAssignedPeople([{ userId: 'removed', role: 'bass' }], membersById),
    ).toBe('');
  });

  it('uses the full name when two members share a first name', () => {
    const members = buildMembersById({
      joel: 'Joel Park',
      other: 'Joel Adeyemi',
    });

    expect(formatAssignedPeople(assignments, members)).toBe('Joel Park');
  });
});

describe('formatSetlistText', () => {
  it('lists the songs with keys, people and notes', () => {
    const song = buildSong({ title: 'Amazing Grace' });
    const service = buildService({
      startsAt: '2027-01-17T16:00:00Z',
      notes: 'Sound check at 8:45.',
      items: [
        buildSetlistItem(song, {
          key: 'Bb',
          assignments,
          notes: 'Piano intro',
        }),
        buildSetlistItem(buildSong()),
      ],
    });

    const text = formatSetlistText(service, {
      timeZone: 'America/Chicago',
      songsById: { [song.id]: song },
      membersById,
    });

    expect(text.split('\n')).toEqual([
      'Sunday Morning',
      'Sunday, January 17 · 10:00 AM',
      '',
      '1. Amazing Grace (Bb)',
      '   Daniel leads · Ruth, Joel',
      '   Piano intro',
      '2. Deleted song (G)',
      '',
      'Sound check at 8:45.',
    ]);
  });
});

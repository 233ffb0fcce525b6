import {
  assignEveryItem,
  changeBand,
  getLastUsedKey,
  insertItem,
  moveItem,
} from '../../model/setlist';
import type { Assignment, Service } from '../../model/types';
import {
  buildService,
  buildSetlistItem,
  buildSong,
} from '../support/factories';

const song = buildSong({ originalKey: 'G' });
const items = ['a', 'b', 'c'].map(id => buildSetlistItem(song, { id }));

describe('moveItem', () => {
  it.each([
    ['c', 0, 'cab'],
    ['a', 2, 'bca'],
    ['a', 9, 'bca'],
    ['removed', 0, 'abc'],
  ])('moves %s to index %i', (itemId, index, expectedOrder) => {
    expect(
      moveItem(items, itemId, index)
        .map(({ id }) => id)
        .join(''),
    ).toBe(expectedOrder);
  });
});

describe('insertItem', () => {
  it('does not duplicate a row that is present', () => {
    expect(insertItem(items, items[1], 1)).toEqual(items);
  });
});

describe('assignEveryItem', () => {
  const ruthLead: Assignment = { userId: 'ruth', role: 'lead' };
  const mayaLead: Assignment = { userId: 'maya', role: 'lead' };
  const joelDrums: Assignment = { userId: 'joel', role: 'drums' };
  const ledItems = items.map(item => ({ ...item, assignments: [ruthLead] }));

  it('replaces the leads when the assignments name one', () => {
    const result = assignEveryItem(ledItems, 'a', [mayaLead]);

    expect(result.map(item => item.assignments)).toEqual([
      [mayaLead],
      [mayaLead],
      [mayaLead],
    ]);
  });

  it("keeps the other rows' leads when the assignments name none", () => {
    const result = assignEveryItem(ledItems, 'a', [joelDrums]);

    expect(result.map(item => item.assignments)).toEqual([
      [joelDrums],
      [ruthLead, joelDrums],
      [ruthLead, joelDrums],
    ]);
  });
});

describe('getLastUsedKey', () => {
  const startTime = Date.parse('2027-02-01');

  function buildUse(date: string, key: string, fields: Partial<Service> = {}) {
    return buildService({
      startsAt: `${date}T16:00:00Z`,
      items: [buildSetlistItem(song, { key })],
      ...fields,
    });
  }

  it('returns the key of the latest earlier service', () => {
    const services = [
      buildUse('2027-01-03', 'A'),
      buildUse('2027-01-10', 'Bb'),
      buildUse('2027-03-07', 'C'),
    ];

    expect(getLastUsedKey(song, services, startTime)).toBe('Bb');
  });

  it('falls back to the first later service', () => {
    expect(getLastUsedKey(song, [buildUse('2027-03-07', 'C')], startTime)).toBe(
      'C',
    );
  });

  it('ignores cancelled services', () => {
    expect(
      getLastUsedKey(
        song,
        [buildUse('2027-01-03', 'A', { status: 'cancelled' })],
        startTime,
      ),
    ).toBeUndefined();
  });

  it("returns the key in the song's current mode", () => {
    expect(
      getLastUsedKey(
        { ...song, originalKey: 'Em' },
        [buildUse('2027-01-03', 'A')],
        startTime,
      ),
    ).toBe('Am');
  });
});

describe('changeBand', () => {
  const [ruth, joel, sam] = ['ruth', 'joel', 'sam'].map(
    (userId): Assignment => ({ userId, role: 'keys' }),
  );

  it('replaces a player only on the rows that have no player of their own', () => {
    const service = buildService({
      bandAssignments: [ruth],
      items: [[ruth], [joel], []].map(assignments =>
        buildSetlistItem(song, { assignments }),
      ),
    });

    const result = changeBand(service, [ruth], [sam]);

    expect(result.items.map(item => item.assignments)).toEqual([
      [sam],
      [joel],
      [sam],
    ]);
  });
});

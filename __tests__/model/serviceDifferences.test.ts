import { diffServices } from '../../model/serviceDifferences';
import {
  buildService,
  buildSetlistItem,
  buildSong,
} from '../support/factories';

const dawn = buildSong({ title: 'Dawn' });
const dusk = buildSong({ title: 'Dusk' });
const items = [buildSetlistItem(dawn), buildSetlistItem(dusk)];
const service = buildService({ items });
const assignments = [{ userId: 'ruth', role: 'bass' }];

function listLabels(change) {
  const context = {
    timeZone: 'America/Chicago',
    songsById: { [dawn.id]: dawn, [dusk.id]: dusk },
    membersById: { ruth: { displayName: 'Ruth Torres' } },
  };
  return diffServices(service, { ...service, ...change }, context).map(
    difference => difference.label,
  );
}

test.each([
  ['Title', { title: 'Other' }],
  ['Date and time', { startsAt: '2020-01-01T10:00:00Z' }],
  ['Notes', { notes: 'Other' }],
  ['Setlist', { items: [items[1], items[0]] }],
  ['Band', { bandAssignments: assignments }],
])('a change of %s is the only difference', (label, change) => {
  expect(listLabels(change)).toEqual([label]);
});

test.each([
  ['Dawn · Key', { key: 'F#' }],
  ['Dawn · Note', { notes: 'Slowly' }],
  ['Dawn · Section order', { sectionOrder: ['Chorus'] }],
  ['Dawn · People', { assignments }],
])('a change in a row is labelled %s', (label, change) => {
  const changedItems = [{ ...items[0], ...change }, items[1]];

  expect(listLabels({ items: changedItems })).toEqual([label]);
});

test('the same start time in another notation is no difference', () => {
  const startsAt = service.startsAt.replace('Z', '+00:00');

  expect(listLabels({ startsAt })).toEqual([]);
});

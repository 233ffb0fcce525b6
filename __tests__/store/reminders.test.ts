import type { Service } from '../../model/types';
import { updateSettings } from '../../store/preferences/thunks';
import { replyToService } from '../../store/services/thunks';
import { buildSetlistItem } from '../support/factories';
import { startStore, type TestStore } from '../support/startStore';
import { flushPromises } from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;
let service: Service;
let store: TestStore;

const getReminders = () => store.device.notifications.reminders;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T00:00:00Z') });
  team = new TestTeam({ timeZone: 'Pacific/Auckland' });
  const assignments = [{ userId: team.member.id, role: 'keys' as const }];
  service = team.addService({
    startsAt: '2027-01-17T09:00:00+13:00',
    items: [buildSetlistItem(team.addSong(), { assignments })],
  });
  store = await startStore(team, team.member);
});

it('is scheduled for the evening before in the team’s time zone', () => {
  expect(getReminders()).toMatchObject([
    {
      title: 'Tomorrow: Sunday Morning',
      body: '9:00 AM · You: Keys',
      serviceId: service.id,
      fireAt: Date.parse('2027-01-16T18:00:00+13:00'),
    },
  ]);
});

it('moves with its service', async () => {
  team.editService(service.id, { startsAt: '2027-01-24T09:00:00+13:00' });

  await store.sync();

  expect(getReminders()).toMatchObject([
    { fireAt: Date.parse('2027-01-23T18:00:00+13:00') },
  ]);
});

it.each<[string, Partial<Service>]>([
  ['is cancelled', { status: 'cancelled' }],
  ['is a draft', { status: 'draft' }],
  ['no longer has the user', { items: [] }],
])('is removed when the service %s', async (_description, fields) => {
  team.editService(service.id, fields);

  await store.sync();

  expect(getReminders()).toEqual([]);
});

it('is removed when the user declines offline', async () => {
  await store.setConnected(false);

  await store.dispatch(replyToService(service.id, 'declined'));
  await flushPromises();

  expect(getReminders()).toEqual([]);
});

it('is removed with the membership', async () => {
  team.db.removeMember(team.id, team.member.id);

  await store.sync();

  expect(getReminders()).toEqual([]);
});

it('is removed when the user turns reminders off', async () => {
  await store.dispatch(updateSettings({ areRemindersOn: false }));

  await store.sync();

  expect(getReminders()).toEqual([]);
});

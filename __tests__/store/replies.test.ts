import type { Service } from '../../model/types';
import { selectOwnAwayPeriods } from '../../store/away/selectors';
import { saveAwayPeriod } from '../../store/away/thunks';
import { selectService } from '../../store/services/selectors';
import { replyToService, updateService } from '../../store/services/thunks';
import { startStore, type TestStore } from '../support/startStore';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;
let service: Service;
let store: TestStore;

const getStatuses = () =>
  store.select(selectService, service.id)?.rsvps.map(({ status }) => status);

beforeEach(async () => {
  team = new TestTeam();
  service = team.addService();
  store = await startStore(team, team.leader);
});

it('shows an offline reply at once', async () => {
  await store.setConnected(false);

  await store.dispatch(replyToService(service.id, 'accepted'));

  expect(getStatuses()).toEqual(['accepted']);
});

it('leaves the last of two offline replies on the server', async () => {
  await store.setConnected(false);
  await store.dispatch(replyToService(service.id, 'accepted'));
  await store.dispatch(replyToService(service.id, 'declined'));

  await store.setConnected(true);

  expect(team.services[0].rsvps).toMatchObject([{ status: 'declined' }]);
});

it('sends and shows a reply while its service is in conflict', async () => {
  team.editService(service.id, { title: 'Theirs' });
  await store.dispatch(updateService(service.id, () => ({ title: 'Mine' })));
  await store.sync();

  await store.dispatch(replyToService(service.id, 'accepted'));
  await store.sync();

  expect(team.services[0].rsvps).toHaveLength(1);
  expect(getStatuses()).toEqual(['accepted']);
});

it('syncs an away period that was recorded offline', async () => {
  const dates = { startDate: '2027-02-01', endDate: '2027-02-14' };
  await store.setConnected(false);
  await store.dispatch(saveAwayPeriod({ ...dates, version: 0 }));

  await store.setConnected(true);

  const tablet = await startStore(team, team.leader);
  expect(tablet.select(selectOwnAwayPeriods)).toMatchObject([dates]);
});

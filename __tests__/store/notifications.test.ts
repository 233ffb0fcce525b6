import { selectOpenedServiceId } from '../../store/notifications/selectors';
import { signOut } from '../../store/session/thunks';
import { selectActiveTeam } from '../../store/teams/selectors';
import { startStore } from '../support/startStore';
import { flushPromises } from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;

beforeEach(() => {
  team = new TestTeam();
});

it('registers the same device token after a restart', async () => {
  const store = await startStore(team, team.member);
  const registration = team.db.deviceTokens.get(team.member.id);
  team.db.deviceTokens.clear();

  await store.restart();

  expect(registration?.platform).toBe(store.device.platform);
  expect(team.db.deviceTokens.get(team.member.id)).toEqual(registration);
});

it('does not ask for permission before the user has a team', async () => {
  const store = await startStore(team, team.db.addUser());

  expect(store.device.notifications.permissionRequestCount).toBe(0);
});

it('asks for permission once', async () => {
  const store = await startStore(team, team.member);

  await store.sync();

  expect(store.device.notifications.permissionRequestCount).toBe(1);
});

it('shows a notification once although the socket and sync both deliver it', async () => {
  const store = await startStore(team, team.member);

  team.pushNotification(team.member, team.addService(), 'Setlist updated');
  await flushPromises();
  await store.restart();

  expect(store.device.notifications.shown).toMatchObject([
    { title: 'Setlist updated' },
  ]);
});

it('shows a notification that was sent while the device was offline', async () => {
  const store = await startStore(team, team.member);
  await store.setConnected(false);
  team.pushNotification(team.member, team.addService(), 'Setlist updated');

  await store.setConnected(true);

  expect(store.device.notifications.shown).toHaveLength(1);
});

it('does not retry a notification that the system refused', async () => {
  const store = await startStore(team, team.member);
  const show = jest
    .spyOn(store.device.notifications, 'show')
    .mockRejectedValue(new Error('Not authorized'));
  team.pushNotification(team.member, team.addService(), 'Setlist updated');
  await flushPromises();

  await store.sync();

  expect(show).toHaveBeenCalledTimes(1);
});

it('removes shown notifications at sign-out', async () => {
  const store = await startStore(team, team.member);
  team.pushNotification(team.member, team.addService(), 'Setlist updated');
  await flushPromises();

  await store.dispatch(signOut());

  expect(store.device.notifications.shown).toEqual([]);
});

it('switches to the team of a tapped notification and names its service', async () => {
  const youthTeam = new TestTeam({ name: 'Youth' }, team.server);
  team.db.putMember(youthTeam.id, team.member.id);
  const { id: serviceId } = youthTeam.addService();
  const store = await startStore(team, team.member);

  store.device.notifications.tap({ teamId: youthTeam.id, serviceId });
  await flushPromises();

  expect(store.select(selectActiveTeam)?.name).toBe('Youth');
  expect(store.select(selectOpenedServiceId)).toBe(serviceId);
});

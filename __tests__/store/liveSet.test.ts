import { MAX_RETRY_DELAY_MS } from '../../services/sync/backoff';
import {
  selectIsLeading,
  selectIsLiveConnected,
  selectLivePosition,
} from '../../store/liveSet/selectors';
import {
  sendLeadPosition,
  stopLeading,
  watchService,
} from '../../store/liveSet/thunks';
import { startStore, type TestStore } from '../support/startStore';
import { flushPromises } from '../support/TestDevice';
import { TestTeam } from '../support/TestTeam';

const VERSE = { itemId: 'item-1', sectionIndex: 0, key: 'G' };
const CHORUS = { ...VERSE, sectionIndex: 1, key: 'A' };

let team: TestTeam;
let serviceId: string;
let leader: TestStore;
let follower: TestStore;

beforeEach(async () => {
  jest.useFakeTimers();
  team = new TestTeam();
  serviceId = team.addService().id;
  leader = await startStore(team, team.leader);
  follower = await startStore(team, team.member);
  leader.dispatch(watchService(serviceId));
  leader.dispatch(sendLeadPosition(VERSE));
  follower.dispatch(watchService(serviceId));
  await flushPromises();
});

it('gives a late joiner the position at once', () => {
  expect(follower.select(selectLivePosition)).toMatchObject({
    ...VERSE,
    leaderId: team.leader.id,
  });
});

it('moves the follower without saving the live key', async () => {
  leader.dispatch(sendLeadPosition(CHORUS));
  await flushPromises();

  expect(follower.select(selectLivePosition)).toMatchObject(CHORUS);
  expect(team.services).toMatchObject([{ version: 1 }]);
});

it('clears the position when the leader stops', async () => {
  leader.dispatch(stopLeading());
  await flushPromises();

  expect(follower.select(selectLivePosition)).toBeNull();
});

it('catches up after the follower’s connection returns', async () => {
  await follower.setConnected(false);
  expect(follower.select(selectIsLiveConnected)).toBe(false);
  leader.dispatch(sendLeadPosition(CHORUS));

  await follower.setConnected(true);

  expect(follower.select(selectLivePosition)).toMatchObject(CHORUS);
});

it('resumes leading after the server restarts', async () => {
  team.server.sockets.closeAll();
  leader.dispatch(sendLeadPosition(CHORUS));

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(follower.select(selectLivePosition)).toMatchObject(CHORUS);
});

it('stops leading when someone takes over', async () => {
  follower.dispatch(sendLeadPosition(CHORUS));
  await flushPromises();

  expect(leader.select(selectIsLeading)).toBe(false);
  expect(follower.select(selectIsLeading)).toBe(true);
});

it('leaves exactly one leader when two move at the same time', async () => {
  leader.dispatch(sendLeadPosition(CHORUS));
  follower.dispatch(sendLeadPosition(VERSE));
  await flushPromises();

  expect(leader.select(selectIsLeading)).toBe(false);
  expect(follower.select(selectIsLeading)).toBe(true);
});

it('does not take the lead back from someone who took over during an outage', async () => {
  await leader.setConnected(false);
  follower.dispatch(sendLeadPosition(CHORUS));

  await leader.setConnected(true);

  expect(follower.select(selectIsLeading)).toBe(true);
  expect(leader.select(selectIsLeading)).toBe(false);
});

describe('a second device of the leader', () => {
  let tablet: TestStore;

  beforeEach(async () => {
    tablet = await startStore(team, team.leader);
    tablet.dispatch(watchService(serviceId));
    await flushPromises();
  });

  it('can follow the first', () => {
    expect(tablet.select(selectLivePosition)).toMatchObject(VERSE);
    expect(leader.select(selectLivePosition)).toBeNull();
  });

  it('takes over from the first', async () => {
    tablet.dispatch(sendLeadPosition(VERSE));
    await flushPromises();

    expect(tablet.select(selectIsLeading)).toBe(true);
    expect(leader.select(selectIsLeading)).toBe(false);
  });
});

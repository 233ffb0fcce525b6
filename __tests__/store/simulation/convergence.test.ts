import fc from 'fast-check';
import { loadChart } from '../../../store/songs/thunks';
import { selectUnsentCount } from '../../../store/sync/selectors';
import { stopStores } from '../../support/startStore';
import { flushPromises } from '../../support/TestDevice';
import { TestTeam } from '../../support/TestTeam';
import { EditLedger, getText, type TextCollection } from './EditLedger';
import { SimulatedDevice, type World } from './SimulatedDevice';
import { UnreliableNetwork } from './UnreliableNetwork';

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 60);
const SEED = Number(process.env.SCHEDULE_SEED ?? 1);
const COLLECTIONS: TextCollection[] = ['songs', 'services', 'notes'];

const ACTION_WEIGHTS = {
  advance: 60,
  fail: 6,
  drop: 5,
  timeOut: 3,
  edit: 8,
  quickEdit: 10,
  create: 2,
  delete: 2,
  resolve: 5,
  sync: 6,
  kill: 2,
  killAtWrite: 2,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as keyof typeof ACTION_WEIGHTS),
      weight,
    })),
  ),
  deviceIndex: fc.nat(2),
  collection: fc.constantFrom(...COLLECTIONS),
  choice: fc.nat(59),
});

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Two devices of one leader, so that notes can conflict, and one of another. */
async function createWorld() {
  const team = new TestTeam();
  const otherLeader = team.addMember({}, 'leader');
  const noteSongId = team.addSong().id;
  team.addSong();
  team.addService();
  const network = new UnreliableNetwork();
  const ledger = new EditLedger(team.db);
  const world = { team, network, ledger, noteSongId };
  const devices = [
    new SimulatedDevice('phone', team.leader, world),
    new SimulatedDevice('tablet', team.leader, world),
    new SimulatedDevice('other', otherLeader, world),
  ];
  for (const device of devices) {
    await device.start();
  }
  return { world, devices };
}

async function runStep(step: Step, device: SimulatedDevice, world: World) {
  const { collection, choice } = step;
  const actions = {
    advance: () => world.network.advance(choice),
    drop: () => world.network.drop(choice),
    fail: () => world.network.fail(choice),
    timeOut: () => world.network.timeOut(choice),
    edit: () => device.edit(collection, choice),
    quickEdit: () => device.quickEdit(collection, choice),
    create: () => device.create(collection),
    delete: () => device.delete(collection, choice),
    resolve: () => device.resolveConflict(choice),
    sync: () => device.sync(),
    kill: () => device.start(),
    killAtWrite: () => {
      device.storage.killPoint = choice % 2 ? 'beforeWrite' : 'afterWrite';
    },
  };
  if (device.storage.isKilled) {
    await device.start();
  }
  device.observeConflicts();
  await actions[step.action]();
  await flushPromises();
}

async function drainNetwork({ network }: World) {
  await flushPromises();
  while (!network.isIdle) {
    network.advance(0);
    await flushPromises();
  }
}

/** Ends the faults and resolves every conflict, until all devices have synced. */
async function syncUntilConverged(devices: SimulatedDevice[], world: World) {
  for (const device of devices) {
    device.storage.killPoint = null;
    if (device.storage.isKilled) {
      await device.start();
    }
  }
  await drainNetwork(world);
  for (const [index, device] of [...devices, ...devices].entries()) {
    device.sync();
    await drainNetwork(world);
    for (let choice = index; device.observeConflicts() > 0; choice++) {
      device.resolveConflict(choice);
      await drainNetwork(world);
    }
  }
}

const describeRecords = (records: Parameters<typeof getText>[0][]) =>
  records
    .map(record => `${record.id} ${getText(record)}`)
    .sort((left, right) => left.localeCompare(right));

async function expectToMatchServer(device: SimulatedDevice, { team }: World) {
  const { records, noteAuthorIds } = team.db;
  expect(device.store.select(selectUnsentCount)).toBe(0);
  for (const collection of COLLECTIONS) {
    const serverRecords = [...records[collection].values()].filter(
      ({ id }) => (noteAuthorIds.get(id) ?? device.user.id) === device.user.id,
    );
    expect(describeRecords(device.getRecords(collection))).toEqual(
      describeRecords(serverRecords),
    );
  }
  device.store.connection.fault = null;
  for (const song of team.songs) {
    expect(await device.store.dispatch(loadChart(song.id))).toEqual(song);
  }
}

it(
  'converges, and applies each edit once or shows it as a conflict',
  async () => {
    jest.useFakeTimers();
    const scheduleArbitrary = fc.array(stepArbitrary, {
      maxLength: 400,
      size: 'max',
    });
    const property = fc.asyncProperty(scheduleArbitrary, async schedule => {
      const { world, devices } = await createWorld();
      for (const step of schedule) {
        await runStep(step, devices[step.deviceIndex], world);
      }

      await syncUntilConverged(devices, world);

      expect(world.ledger.violations).toEqual([]);
      expect(world.ledger.getLostEditIds()).toEqual([]);
      for (const device of devices) {
        await expectToMatchServer(device, world);
      }
    });

    await fc.assert(property.afterEach(stopStores), {
      seed: SEED,
      numRuns: SCHEDULE_COUNT,
    });
  },
  SCHEDULE_COUNT * 2000,
);

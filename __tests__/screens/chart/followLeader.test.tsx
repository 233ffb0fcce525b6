import { screen } from '@testing-library/react-native';
import type { LivePosition } from '../../../model/types';
import { chooseCapo, chooseKey, openLibraryChart } from '../../support/chart';
import { pressButton, pressControl } from '../../support/controls';
import { actAndFlush, renderApp } from '../../support/renderApp';
import { createSetlist } from '../../support/setlist';
import { TestTeam } from '../../support/TestTeam';

const CHART_TEXT = '{Verse 1}\n[G]Hello [D/F#]world\n{Chorus}\n[C]Sing aloud';

async function renderPlaySet(
  role: 'leader' | 'member',
  setlist = createSetlist({}, { chartText: CHART_TEXT }),
) {
  const { team, service, items } = setlist;
  const app = await renderApp(team, team[role]);
  await pressButton('Play set');
  const otherUser = role === 'leader' ? team.member : team.leader;
  return {
    ...setlist,
    app,
    getLivePosition: () =>
      team.server.sockets.livePositions.get(service.id) ?? null,
    moveLeader: (position: Partial<LivePosition> | null) =>
      actAndFlush(() =>
        team.setLivePosition(
          service.id,
          position && {
            leaderId: otherUser.id,
            itemId: items[0].id,
            sectionIndex: 0,
            key: 'E',
            ...position,
          },
        ),
      ),
  };
}

describe('following', () => {
  async function renderFollower() {
    const stage = await renderPlaySet('member');
    await stage.moveLeader({});
    await pressButton('Maya is leading · Follow');
    return stage;
  }

  test('a player who has not chosen to follow stays where they are', async () => {
    const { moveLeader, items } = await renderPlaySet('member');

    await moveLeader({ itemId: items[1].id, key: 'D' });

    expect(screen.getByText('Key of E')).toBeOnTheScreen();
  });

  test('a follower moves to the song and key of the leader', async () => {
    const { moveLeader, items } = await renderFollower();

    await moveLeader({ itemId: items[1].id, key: 'D' });

    expect(screen.getByText('Evening song')).toBeOnTheScreen();
    expect(screen.getByText('Key of D')).toBeOnTheScreen();
  });

  test('a follower moves to the section of the leader', async () => {
    const { moveLeader } = await renderFollower();

    await moveLeader({ sectionIndex: 1 });

    expect(screen.getByRole('radio', { name: 'Chorus' })).toBeChecked();
  });

  test('a follower keeps their capo in a live key', async () => {
    const { moveLeader } = await renderFollower();
    await chooseCapo(2);

    await moveLeader({ key: 'A' });

    expect(screen.getByText('Capo 2 · Sounds in A')).toBeOnTheScreen();
  });

  test('a live key is not saved', async () => {
    const { app, moveLeader } = await renderFollower();
    await moveLeader({ key: 'A' });
    await chooseCapo(2);

    await app.restart();
    await openLibraryChart('Dawn');

    expect(screen.getByText('Key of G')).toBeOnTheScreen();
  });

  test('a live key is not saved by a capo change after following ends', async () => {
    const { app, moveLeader } = await renderFollower();
    await moveLeader({ key: 'A' });
    await pressButton('Following Maya · Stop following');
    await chooseCapo(2);

    await app.restart();
    await openLibraryChart('Dawn');

    expect(screen.getByText('Key of G')).toBeOnTheScreen();
  });

  test('a follower with an older chart finds the section by its label', async () => {
    const { moveLeader } = await renderFollower();

    await moveLeader({ sectionIndex: 2, sectionLabel: 'Chorus' });

    expect(screen.getByRole('radio', { name: 'Chorus' })).toBeChecked();
  });

  test('the chart stays in the live key when the connection drops', async () => {
    const { app, moveLeader } = await renderFollower();
    await moveLeader({ key: 'A' });

    await app.setConnected(false);

    expect(screen.getByText('Reconnecting · Stop following')).toBeOnTheScreen();
    expect(screen.getByText('Key of A')).toBeOnTheScreen();
  });

  test('a player who stopped following no longer moves', async () => {
    const { moveLeader } = await renderFollower();
    await pressButton('Following Maya · Stop following');

    await moveLeader({ key: 'A' });

    expect(screen.getByText('Key of E')).toBeOnTheScreen();
  });
});

describe('leading', () => {
  async function startLeading() {
    await pressButton('Lead or follow');
    await pressButton(/Lead the band/);
  }

  test('starts from the current section and key', async () => {
    const { getLivePosition, items } = await renderPlaySet('leader');
    await chooseKey('F');
    await pressControl('radio', 'Chorus');

    await startLeading();

    expect(getLivePosition()).toMatchObject({
      itemId: items[0].id,
      sectionIndex: 1,
      sectionLabel: 'Chorus',
      key: 'F',
    });
  });

  test('sends the next song with its service key', async () => {
    const { getLivePosition, items } = await renderPlaySet('leader');
    await startLeading();

    await pressButton(/^Next:/);

    expect(getLivePosition()).toMatchObject({
      itemId: items[1].id,
      sectionIndex: 0,
      key: 'C',
    });
  });

  test('ends on leaving Play set', async () => {
    const { getLivePosition } = await renderPlaySet('leader');
    await startLeading();

    await pressButton('Back');

    expect(getLivePosition()).toBeNull();
  });

  test('ends when someone else takes over', async () => {
    const { moveLeader } = await renderPlaySet('leader');
    await startLeading();

    await moveLeader({});

    expect(screen.getByText('Daniel is leading · Follow')).toBeOnTheScreen();
  });

  test('is not offered to a member', async () => {
    await renderPlaySet('member');

    await pressButton('Lead or follow');

    expect(screen.queryByText('Lead the band')).toBeNull();
  });

  test('is offered to the member who leads the song', async () => {
    const team = new TestTeam();
    const assignments = [{ userId: team.member.id, role: 'lead' as const }];
    await renderPlaySet('member', createSetlist({ assignments }, {}, team));

    await startLeading();

    expect(screen.getByText("You're leading · Stop leading")).toBeOnTheScreen();
  });
});

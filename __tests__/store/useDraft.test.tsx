import { NavigationContext } from '@react-navigation/native';
import { renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { createEmitter } from '../../dev/fakes/createEmitter';
import { selectTables, selectTeamTables } from '../../store/cache/selectors';
import { useDraft } from '../../store/drafts/useDraft';
import { DRAFT_WRITE_DELAY_MS } from '../../store/drafts/useDraftStorage';
import { signOut } from '../../store/session/thunks';
import { switchTeam } from '../../store/teams/thunks';
import { actAndFlush } from '../support/renderApp';
import { startStore, type TestStore } from '../support/startStore';
import { TestTeam } from '../support/TestTeam';

let team: TestTeam;
let store: TestStore;

const blurEvents = createEmitter<void>();
const navigation = {
  addListener: (type: string, listener: () => void) =>
    type === 'blur' ? blurEvents.subscribe(listener) : () => {},
};

beforeEach(async () => {
  team = new TestTeam();
  store = await startStore(team, team.member);
});

function renderDraft() {
  const wrapper = ({ children }: PropsWithChildren) => (
    <Provider store={store.appStore}>
      <NavigationContext value={navigation as never}>
        {children}
      </NavigationContext>
    </Provider>
  );
  const setTitle = (_draft: { title: string }, title: string) => ({ title });
  return renderHook(() => useDraft('song:new', setTitle, { title: '' }), {
    wrapper,
  }).result;
}

it('restores a draft after a restart', async () => {
  const result = renderDraft();
  await actAndFlush(() => result.current.dispatchDraft('Dawn'));

  store = await store.restart();

  expect(renderDraft().current).toMatchObject({
    draft: { title: 'Dawn' },
    isDirty: true,
    isRestored: true,
  });
});

it('does not restore a discarded draft', async () => {
  const result = renderDraft();
  await actAndFlush(() => result.current.dispatchDraft('Dawn'));
  await actAndFlush(() => result.current.discardDraft());

  store = await store.restart();

  expect(renderDraft().current.isRestored).toBe(false);
});

it('does not restore a draft whose changes were undone', async () => {
  const result = renderDraft();
  await actAndFlush(() => result.current.dispatchDraft('Dawn'));
  await actAndFlush(() => result.current.dispatchDraft(''));

  store = await store.restart();

  expect(renderDraft().current.isRestored).toBe(false);
});

describe('a long draft', () => {
  const title = 'Dawn'.repeat(1000);

  async function typeLongDraft() {
    const result = renderDraft();
    await actAndFlush(() => result.current.dispatchDraft(title));
    return result;
  }

  function getStoredDraft() {
    return store.select(selectTables).drafts['song:new'];
  }

  function advanceTime(durationMs: number) {
    return actAndFlush(() => jest.advanceTimersByTime(durationMs));
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('is not written on the keystroke', async () => {
    await typeLongDraft();

    expect(getStoredDraft()).toBeUndefined();
  });

  it('is written within the delay while typing continues', async () => {
    const result = await typeLongDraft();
    await advanceTime(DRAFT_WRITE_DELAY_MS - 1);
    await actAndFlush(() => result.current.dispatchDraft(`${title}!`));

    await advanceTime(1);

    expect(getStoredDraft()).toEqual({ title: `${title}!` });
  });

  it('is written when the app leaves the foreground', async () => {
    await typeLongDraft();

    await actAndFlush(() => store.device.appLifecycle.setForeground(false));
    store = await store.restart();

    expect(getStoredDraft()).toEqual({ title });
  });

  it('is written when its screen loses focus', async () => {
    await typeLongDraft();

    await actAndFlush(() => blurEvents.emit());
    store = await store.restart();

    expect(getStoredDraft()).toEqual({ title });
  });

  it('is written on unmount', async () => {
    await typeLongDraft();

    screen.unmount();
    store = await store.restart();

    expect(getStoredDraft()).toEqual({ title });
  });

  it('is written to its own team when a team switch unmounts it', async () => {
    const otherTeam = new TestTeam({}, team.server);
    team.db.putMember(otherTeam.id, team.member.id);
    await store.sync();
    await typeLongDraft();

    await actAndFlush(() => store.dispatch(switchTeam(otherTeam.id)));
    screen.unmount();
    store = await store.restart();

    expect(store.select(selectTeamTables, team.id).drafts).toEqual({
      'song:new': { title },
    });
    expect(store.select(selectTeamTables, otherTeam.id).drafts).toEqual({});
  });

  it('is not written when a sign-out unmounts it', async () => {
    await typeLongDraft();

    await actAndFlush(() => store.dispatch(signOut()));
    screen.unmount();
    await actAndFlush();

    expect([...store.device.storage.entries.values()].join()).not.toContain(
      title,
    );
  });

  it('is not written after a discard', async () => {
    const result = await typeLongDraft();

    await actAndFlush(() => result.current.discardDraft());
    await advanceTime(DRAFT_WRITE_DELAY_MS);

    expect(getStoredDraft()).toBeUndefined();
  });
});

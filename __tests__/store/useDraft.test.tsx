import { renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { selectTables } from '../../store/cache/selectors';
import { useDraft } from '../../store/drafts/useDraft';
import { DRAFT_WRITE_DELAY_MS } from '../../store/drafts/useDraftStorage';
import { actAndFlush } from '../support/renderApp';
import { startStore, type TestStore } from '../support/startStore';
import { TestTeam } from '../support/TestTeam';

let store: TestStore;

beforeEach(async () => {
  const team = new TestTeam();
  store = await startStore(team, team.member);
});

function renderDraft() {
  const wrapper = ({ children }: PropsWithChildren) => (
    <Provider store={store.appStore}>{children}</Provider>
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

  it('is written on unmount', async () => {
    await typeLongDraft();

    screen.unmount();

    expect(getStoredDraft()).toEqual({ title });
  });

  it('is not written after a discard', async () => {
    const result = await typeLongDraft();

    await actAndFlush(() => result.current.discardDraft());
    await advanceTime(DRAFT_WRITE_DELAY_MS);

    expect(getStoredDraft()).toBeUndefined();
  });
});

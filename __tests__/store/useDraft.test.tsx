import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { useDraft } from '../../store/drafts/useDraft';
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

import { AppState } from 'react-native';

import { appLifecycle } from '../../../../services/device/native/appLifecycle';

function collectChanges(states) {
  const changes = [];
  AppState.currentState = 'active';
  appLifecycle.subscribe(isForeground => changes.push(isForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  states.forEach(emitState);
  return changes;
}

test('reports leaving and returning once each', () => {
  expect(collectChanges(['inactive', 'background', 'active'])).toEqual([
    false,
    true,
  ]);
});

test('ignores the inactive state of a system prompt', () => {
  expect(collectChanges(['inactive', 'active'])).toEqual([]);
});

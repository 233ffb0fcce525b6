import { StackRouter } from '@react-navigation/native';
import {
  getSwitchTabAction,
  TABS,
  type TabRouteName,
} from '../../navigation/tabs';

function getStackAfterVisiting(routeNames: TabRouteName[]) {
  const router = StackRouter({});
  const options = {
    routeNames: TABS.map(tab => tab.routeName),
    routeParamList: {},
    routeGetIdList: {},
  };
  let state = router.getInitialState(options);
  for (const routeName of routeNames) {
    const action = getSwitchTabAction(state.routes.at(-1)!.name, routeName);
    state = router.getStateForAction(state, action, options) as typeof state;
  }
  return state.routes.map(route => route.name);
}

test('only Home stays under the current tab', () => {
  expect(getStackAfterVisiting(['Library', 'Profile'])).toEqual([
    'Home',
    'Profile',
  ]);
});

test('returning to Home empties the stack', () => {
  expect(getStackAfterVisiting(['Library', 'Home'])).toEqual(['Home']);
});

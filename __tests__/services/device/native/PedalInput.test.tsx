import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { KeyboardExtendedBaseView } from 'react-native-external-keyboard';

import { PedalInput } from '../../../../services/device/native/PedalInput';

jest.mock('react-native-external-keyboard', () => ({
  KeyboardExtendedBaseView: jest.fn(() => null),
}));

const ANDROID_PAGE_DOWN = 93;

function renderPedal(platform) {
  Platform.OS = platform;
  const onPress = jest.fn();
  render(<PedalInput onPress={onPress} />);
  const [viewProps] = KeyboardExtendedBaseView.mock.lastCall;
  return {
    onPress,
    pressKey: keyCode => viewProps.onKeyDownPress({ nativeEvent: { keyCode } }),
    releaseKey: keyCode => viewProps.onKeyUpPress({ nativeEvent: { keyCode } }),
  };
}

test.each([
  ['android', 'forward', [20, 22, 93]],
  ['android', 'back', [19, 21, 92]],
  ['ios', 'forward', [81, 79, 78]],
  ['ios', 'back', [82, 80, 75]],
])('on %s, goes %s for the key codes %j', (platform, direction, keyCodes) => {
  const { onPress, pressKey } = renderPedal(platform);

  keyCodes.forEach(pressKey);

  expect(onPress.mock.calls).toEqual([[direction], [direction], [direction]]);
});

test('ignores the iOS letter P, which shares its code with the Android up arrow', () => {
  const { onPress, pressKey } = renderPedal('ios');

  pressKey(19);

  expect(onPress).not.toHaveBeenCalled();
});

test('a pedal held for 2 s gives one action', () => {
  jest.useFakeTimers();
  const { onPress, pressKey, releaseKey } = renderPedal('android');

  for (let elapsedMs = 0; elapsedMs < 2000; elapsedMs += 50) {
    pressKey(ANDROID_PAGE_DOWN);
    jest.advanceTimersByTime(50);
  }
  releaseKey(ANDROID_PAGE_DOWN);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a released pedal acts again', () => {
  const { onPress, pressKey, releaseKey } = renderPedal('android');
  pressKey(ANDROID_PAGE_DOWN);
  releaseKey(ANDROID_PAGE_DOWN);

  pressKey(ANDROID_PAGE_DOWN);

  expect(onPress).toHaveBeenCalledTimes(2);
});

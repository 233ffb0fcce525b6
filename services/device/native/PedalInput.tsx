import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  KeyboardExtendedBaseView,
  type OnKeyPress,
} from 'react-native-external-keyboard';

import { getPedalDirection } from '../getPedalDirection';
import type { PedalInputProps } from '../types';

/** By `KeyEvent.KEYCODE_*`. */
const ANDROID_KEY_NAMES: Record<number, string> = {
  19: 'ArrowUp',
  20: 'ArrowDown',
  21: 'ArrowLeft',
  22: 'ArrowRight',
  92: 'PageUp',
  93: 'PageDown',
};

/** By `UIKeyboardHIDUsage`. */
const IOS_KEY_NAMES: Record<number, string> = {
  75: 'PageUp',
  78: 'PageDown',
  79: 'ArrowRight',
  80: 'ArrowLeft',
  81: 'ArrowDown',
  82: 'ArrowUp',
};

export function PedalInput({ onPress }: PedalInputProps): ReactElement {
  const heldKeyCodes = useRef(new Set<number>());

  function handleKeyDown({ nativeEvent: { keyCode } }: OnKeyPress): void {
    const keyNames =
      Platform.OS === 'android' ? ANDROID_KEY_NAMES : IOS_KEY_NAMES;
    const direction = getPedalDirection(keyNames[keyCode] ?? '');
    if (direction && !heldKeyCodes.current.has(keyCode)) {
      heldKeyCodes.current.add(keyCode);
      onPress(direction);
    }
  }

  return (
    <KeyboardExtendedBaseView
      autoFocus
      aria-hidden
      haloEffect={false}
      defaultFocusHighlightEnabled={false}
      lockFocus={['up', 'down', 'left', 'right']}
      style={styles.input}
      onKeyDownPress={handleKeyDown}
      onKeyUpPress={event =>
        heldKeyCodes.current.delete(event.nativeEvent.keyCode)
      }
    />
  );
}

// Android does not focus a view of zero size.
const styles = StyleSheet.create({
  input: { position: 'absolute', width: 1, height: 1 },
});

import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';
import { useRegisterOpenSheet } from './openSheets';

type Props = { label: string; onRequestClose: () => void; children: ReactNode };

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** A layer above every screen, which shrinks to the area above the keyboard. */
export function SheetWindow({
  label,
  onRequestClose,
  children,
}: Props): ReactElement {
  useRegisterOpenSheet();
  // KeyboardAvoidingView does not see a keyboard that was already open, which would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  const content = (
    <KeyboardAvoidingView
      behavior="padding"
      style={styles.fill}
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        {children}
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
  // An iOS Modal is a view controller, and UIKit drops a presentation (the next sheet, a modal
  // screen, the share sheet) that starts while another view controller is being dismissed.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {content}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

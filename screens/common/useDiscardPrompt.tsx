import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';

type Options = { isDirty: boolean; message: string; onDiscard?: () => void };

type DiscardPrompt = {
  /** Render it anywhere in the screen. */
  discardSheet: ReactNode;
  /** Call it after a save, before navigating away. */
  allowExit: () => void;
};

/** Asks before a close button, a swipe or Android's back button removes a screen with unsaved changes. */
export function useDiscardPrompt({
  isDirty,
  message,
  onDiscard,
}: Options): DiscardPrompt {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setExitAction(data.action);
    }
  });

  return {
    allowExit: () => {
      isExitAllowed.current = true;
    },
    discardSheet: exitAction && (
      <ConfirmSheet
        title="Discard changes?"
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          onDiscard?.();
          setExitAction(null);
          navigation.dispatch(exitAction);
        }}
        onClose={() => setExitAction(null)}
      />
    ),
  };
}

import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

type SetBarHeight = (barId: string, height: number) => void;
type Props = { children: ReactNode };

/** The height of the screen's tallest `BottomBar`. */
export const BottomBarHeightContext = createContext(0);
const SetBarHeightContext = createContext<SetBarHeight>(() => {});

/** Tracks the `BottomBar`s of one screen. */
export function BottomBarProvider({ children }: Props): ReactElement {
  const [heightsByBarId, setHeightsByBarId] = useState(
    new Map<string, number>(),
  );
  const setBarHeight = useCallback<SetBarHeight>((barId, height) => {
    setHeightsByBarId(heights => new Map(heights).set(barId, height));
  }, []);

  return (
    <SetBarHeightContext value={setBarHeight}>
      <BottomBarHeightContext value={Math.max(0, ...heightsByBarId.values())}>
        {children}
      </BottomBarHeightContext>
    </SetBarHeightContext>
  );
}

/** Keeps toasts above a bar that is part of a screen's content, instead of its `footer`. */
export function BottomBar({ children }: Props): ReactElement {
  const barId = useId();
  const setBarHeight = useContext(SetBarHeightContext);
  useEffect(() => () => setBarHeight(barId, 0), [barId, setBarHeight]);
  return (
    <View
      onLayout={event => setBarHeight(barId, event.nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

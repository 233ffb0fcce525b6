import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useIsAnySheetOpen } from '../../../components/sheet/openSheets';
import { useDevice } from '../../../contexts';
import { Column } from '../../../theme';
import {
  StageContext,
  type MetronomeMode,
  type PedalHandler,
} from './stageContext';

function PedalListener({
  onPress,
}: {
  onPress: PedalHandler;
}): ReactElement | null {
  const { PedalInput } = useDevice();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsAnySheetOpen();
  // PedalInput holds the keyboard focus, and takes it back when it mounts again.
  return isFocused && !isSheetOpen ? <PedalInput onPress={onPress} /> : null;
}

type Props = { onPedalPress?: () => void; children: ReactNode };

/** What lasts from one song to the next: the wake lock, the pedal, the metronome switch and the chosen keys. */
export function Stage({ onPedalPress, children }: Props): ReactElement {
  const { keepAwake } = useDevice();
  const pedalHandlerRef = useRef<PedalHandler>(null);
  const [metronomeMode, setMetronomeMode] = useState<MetronomeMode>('off');
  const [keySettings, setKeySettings] = useState({});
  const isFirstRender = useDeferredValue(false, true);
  const context = useMemo(
    () => ({
      isFirstRender,
      pedalHandlerRef,
      metronomeMode,
      setMetronomeMode,
      keySettings,
      setKeySettings,
    }),
    [isFirstRender, metronomeMode, keySettings],
  );
  useFocusEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));

  return (
    <Column $fill>
      <StageContext value={context}>{children}</StageContext>
      <PedalListener
        onPress={direction => {
          onPedalPress?.();
          pedalHandlerRef.current?.(direction);
        }}
      />
    </Column>
  );
}

import {
  BottomSheetFooter,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';

const Scrim = styled(Pressable)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

export function SheetBackdrop({
  animatedIndex,
}: BottomSheetBackdropProps): ReactElement {
  const { close } = useBottomSheet();
  // animatedIndex runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.value + 1),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Scrim role="button" aria-label="Dismiss" onPress={() => close()} />
    </Animated.View>
  );
}

const Surface = styled.View`
  border-top-left-radius: 20px;
  border-top-right-radius: 20px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function SheetBackground(): ReactElement {
  return <Surface style={StyleSheet.absoluteFill} />;
}

const HandleArea = styled.View`
  align-items: center;
  padding: 10px;
`;

const HandleBar = styled.View`
  width: 40px;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

export function SheetHandle(): ReactElement {
  return (
    <HandleArea>
      <HandleBar />
    </HandleArea>
  );
}

/** BottomSheet remounts `footerComponent` when its identity changes, so its content comes by context. */
export const SheetFooterContext = createContext<ReactNode>(null);

export function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  const footer = useContext(SheetFooterContext);
  return <BottomSheetFooter {...props}>{footer}</BottomSheetFooter>;
}

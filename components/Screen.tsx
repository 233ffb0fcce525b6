import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Column } from '../theme';

export type ScreenProps = {
  /** Above the header: status banners. */
  banner?: ReactNode;
  header?: ReactNode;
  /** Pinned to the bottom and kept above the keyboard. It applies the bottom inset itself. */
  footer?: ReactNode;
  /** Floats over `children`, above the footer. */
  overlay?: ReactNode;
  /** `false` when `children` reach the bottom edge and apply the inset themselves. */
  hasBottomInset?: boolean;
  children: ReactNode;
};

const Container = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** The frame of every screen: safe areas and keyboard avoidance. */
export function Screen({
  banner,
  header,
  footer,
  overlay,
  hasBottomInset = !footer,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  // An edge-to-edge Android window does not resize for the keyboard, so both platforms use padding.
  return (
    <Container behavior="padding">
      <Column $fill style={padding}>
        {banner}
        {header}
        <Column $fill>
          {children}
          {overlay}
        </Column>
        {footer}
      </Column>
    </Container>
  );
}

import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Heading, metrics, Row, Secondary } from '../../theme';
import { FooterBar } from '../FooterBar';
import {
  SheetBackdrop,
  SheetBackground,
  SheetFooter,
  SheetFooterContext,
  SheetHandle,
} from './SheetParts';
import { SheetWindow } from './SheetWindow';

const MIN_BACKDROP_HEIGHT = metrics.touchTarget;
const ANIMATION_CONFIG = { duration: 220 };

type Props = {
  title: string;
  subtitle?: string;
  /** At the end of the title line: a `Button` of the `text` variant. */
  titleAction?: ReactNode;
  /** Buttons with `fill`, pinned under content that can scroll. */
  footer?: ReactNode;
  /** Called once the sheet is on screen: the moment to focus an input. */
  onOpened?: () => void;
  /** Called after a swipe, a press on the backdrop or Android's back button. */
  onClose: () => void;
  children: ReactNode;
};

/** A modal bottom sheet as tall as its content. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  titleAction,
  footer,
  onOpened,
  onClose,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const sheetStyle = {
    marginHorizontal: Math.max(0, (width - metrics.maxContentWidth) / 2),
  };
  const contentStyle = {
    paddingHorizontal: metrics.gutter,
    paddingBottom: metrics.gutter + (footer ? footerHeight : insets.bottom),
  };
  const measuredFooter = (
    <View onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
      <FooterBar>{footer}</FooterBar>
    </View>
  );
  return (
    <SheetWindow label={title} onRequestClose={onClose}>
      <SheetFooterContext value={measuredFooter}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          // The content's pan gesture would take drags from sliders and picker wheels.
          enableContentPanningGesture={false}
          animationConfigs={ANIMATION_CONFIG}
          topInset={insets.top + MIN_BACKDROP_HEIGHT}
          style={sheetStyle}
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={footer ? SheetFooter : undefined}
          onChange={index => index === 0 && onOpened?.()}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Column $gap={12} style={contentStyle}>
              <Column $gap={2}>
                <Row $spread>
                  <Heading numberOfLines={3}>{title}</Heading>
                  {titleAction}
                </Row>
                {subtitle ? <Secondary>{subtitle}</Secondary> : null}
              </Column>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetFooterContext>
    </SheetWindow>
  );
}

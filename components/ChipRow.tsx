import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { metrics } from '../theme';

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -metrics.gutter,
  },
  // The vertical padding keeps each chip's hitSlop inside the scroll view.
  content: { gap: 8, paddingVertical: 4, paddingHorizontal: metrics.gutter },
});

/** One line of chips that scrolls under the gutters of its parent. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { contentContainerStyle } from '../theme';

type Props = ScrollViewProps & { gap?: number };

/** The scrolling body of a screen, with gutters and a readable width. */
export function ScrollContent({ gap = 16, ...props }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentContainerStyle, { gap }]}
      {...props}
    />
  );
}

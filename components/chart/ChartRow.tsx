import { memo, type ReactElement } from 'react';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';
import type { DefaultTheme } from 'styled-components/native';
import { fonts } from '../../theme';
import type { ChartMetrics } from './chartMetrics';

export type RowStyles = {
  row: ViewStyle;
  chords: TextStyle;
  lyrics: TextStyle;
};

/** Plain style objects shared by all rows, which render too often for styled components. */
export function createRowStyles(
  metrics: ChartMetrics,
  columnWidth: number,
  { colors }: DefaultTheme,
): RowStyles {
  const text: TextStyle = {
    fontSize: metrics.fontSize,
    includeFontPadding: false,
  };
  return {
    // The extra width keeps rounded glyph advances from wrapping a full row.
    row: { position: 'absolute', width: columnWidth + metrics.fontSize / 2 },
    chords: {
      ...text,
      fontFamily: fonts.monoBold,
      lineHeight: metrics.chordHeight,
      color: colors.accentText,
    },
    lyrics: {
      ...text,
      fontFamily: fonts.mono,
      lineHeight: metrics.lyricHeight,
      color: colors.text,
    },
  };
}

type Props = {
  chords: string;
  lyrics: string;
  left: number;
  top: number;
  styles: RowStyles;
};

type LineProps = { text: string; style: TextStyle };

/** Memoized, so that a key change skips the lyrics. The chart has its own font size, so the system font scale is off. */
const ChartLine = memo(function ChartLineView({
  text,
  style,
}: LineProps): ReactElement {
  return (
    <Text allowFontScaling={false} style={style}>
      {text}
    </Text>
  );
});

/** Chords above lyrics. */
export const ChartRow = memo(function ChartRowView({
  chords,
  lyrics,
  left,
  top,
  styles,
}: Props): ReactElement {
  return (
    <View style={[styles.row, { left, top }]}>
      {chords !== '' && <ChartLine text={chords} style={styles.chords} />}
      {lyrics !== '' && <ChartLine text={lyrics} style={styles.lyrics} />}
    </View>
  );
});

import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { getGuitarFingering, type GuitarFingering } from '../../music';
import { fonts } from '../../theme';

const STRING_GAP = 10;
const FRET_GAP = 13;
const FRET_COUNT = 4;
const DOT_SIZE = 9;
const GRID_WIDTH = 5 * STRING_GAP;
const GRID_HEIGHT = FRET_COUNT * FRET_GAP;

const styles = StyleSheet.create({
  container: { minWidth: 70, alignItems: 'center' },
  name: { fontFamily: fonts.monoBold, fontSize: 15, lineHeight: 20 },
  grid: {
    width: GRID_WIDTH,
    height: GRID_HEIGHT,
    marginTop: 14,
    marginBottom: 4,
  },
  shape: { position: 'absolute' },
  mark: {
    position: 'absolute',
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 13,
    textAlign: 'center',
    width: 14,
  },
});

function listGridLines(hasNut: boolean): ViewStyle[] {
  return [
    ...Array.from({ length: 6 }, (_, index) => ({
      left: index * STRING_GAP - 0.5,
      top: 0,
      width: 1,
      height: GRID_HEIGHT,
    })),
    ...Array.from({ length: FRET_COUNT + 1 }, (_, index) => ({
      left: 0,
      top: index * FRET_GAP,
      width: GRID_WIDTH,
      height: index === 0 && hasNut ? 3 : 1,
    })),
  ];
}

/** A dot, or a barre if `lastString` differs from `firstString`. */
function getFingerShape(
  fret: number,
  firstString: number,
  lastString: number,
): ViewStyle {
  return {
    left: firstString * STRING_GAP - DOT_SIZE / 2,
    top: (fret - 0.5) * FRET_GAP - DOT_SIZE / 2 + 1,
    width: (lastString - firstString) * STRING_GAP + DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
  };
}

function listFingerShapes({ frets, barres }: GuitarFingering): ViewStyle[] {
  return [
    ...barres.map(fret =>
      getFingerShape(fret, frets.indexOf(fret), frets.lastIndexOf(fret)),
    ),
    ...frets.flatMap((fret, index) =>
      fret > 0 ? [getFingerShape(fret, index, index)] : [],
    ),
  ];
}

function describeFingering({ name, frets, baseFret }: GuitarFingering): string {
  const strings = frets.map(fret =>
    fret > 0 ? fret + baseFret - 1 : fret === 0 ? 'open' : 'muted',
  );
  return `${name} on guitar: ${strings.join(', ')}`;
}

/** The guitar fingering of `chordName`, or nothing if none is known. */
export const ChordDiagram = memo(function ChordDiagramView({
  chordName,
}: {
  chordName: string;
}): ReactElement | null {
  const { colors } = useTheme();
  const fingering = useMemo(() => getGuitarFingering(chordName), [chordName]);
  if (!fingering) {
    return null;
  }

  function renderShapes(
    shapes: ViewStyle[],
    backgroundColor: string,
  ): ReactElement[] {
    return shapes.map((shape, index) => (
      <View key={index} style={[styles.shape, shape, { backgroundColor }]} />
    ));
  }

  function renderMark(
    text: string | number,
    left: number,
    top: number,
  ): ReactElement {
    return (
      <Text
        key={left}
        allowFontScaling={false}
        style={[styles.mark, { left, top, color: colors.textSecondary }]}
      >
        {text}
      </Text>
    );
  }

  const { name, frets, baseFret } = fingering;
  return (
    <View
      accessible
      role="img"
      aria-label={describeFingering(fingering)}
      style={styles.container}
    >
      <Text
        allowFontScaling={false}
        style={[styles.name, { color: colors.accentText }]}
      >
        {name}
      </Text>
      <View style={styles.grid}>
        {renderShapes(listGridLines(baseFret === 1), colors.textSecondary)}
        {renderShapes(listFingerShapes(fingering), colors.text)}
        {frets.map(
          (fret, index) =>
            fret <= 0 &&
            renderMark(fret === 0 ? 'o' : 'x', index * STRING_GAP - 7, -14),
        )}
        {baseFret > 1 && renderMark(baseFret, -19, 1)}
      </View>
    </View>
  );
});

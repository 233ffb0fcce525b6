import { useMemo, type ReactElement } from 'react';
import { getGuitarFingering, listChords, type Chart } from '../../music';
import { Row } from '../../theme';
import { ChordDiagram } from './ChordDiagram';

type Props = { chart: Chart; maxCount: number };

/** Guitar diagrams for the chords of `chart`, in order of appearance. */
export function ChordDiagrams({ chart, maxCount }: Props): ReactElement {
  const chordNames = useMemo(() => {
    // A slash chord without its own fingering has the name of the plain chord.
    const names = listChords(chart).flatMap(
      chord => getGuitarFingering(chord)?.name ?? [],
    );
    return [...new Set(names)].slice(0, maxCount);
  }, [chart, maxCount]);
  return (
    <Row $wrap $gap={0}>
      {chordNames.map((chordName, index) => (
        <ChordDiagram key={index} chordName={chordName} />
      ))}
    </Row>
  );
}

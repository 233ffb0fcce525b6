import { useState, type ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { suggestSectionLabels } from '../../../model/chartEditing';
import { getDiatonicChords, isValidKey } from '../../../music';

const DEFAULT_KEY = 'G';

type Props = {
  originalKey: string;
  chartText: string;
  onInsertChord: (chord: string) => void;
  onInsertSection: (label: string) => void;
};

/** Buttons for the chords of the key. "Section" swaps them for labels, which keeps the keyboard open. */
export function ChartInsertBar({
  originalKey,
  chartText,
  onInsertChord,
  onInsertSection,
}: Props): ReactElement {
  const [isChoosingSection, setIsChoosingSection] = useState(false);
  const chords = getDiatonicChords(
    isValidKey(originalKey) ? originalKey : DEFAULT_KEY,
  );
  return (
    <ChipRow>
      <Chip
        label="Section"
        aria-expanded={isChoosingSection}
        trailingIcon={isChoosingSection ? 'close' : undefined}
        onPress={() => setIsChoosingSection(!isChoosingSection)}
      />
      {isChoosingSection
        ? suggestSectionLabels(chartText).map(label => (
            <Chip
              key={label}
              label={label}
              aria-label={`Insert ${label}`}
              color="accentText"
              onPress={() => {
                setIsChoosingSection(false);
                onInsertSection(label);
              }}
            />
          ))
        : chords.map(chord => (
            <Chip
              key={chord}
              label={chord}
              aria-label={`Insert ${chord}`}
              font="mono"
              color="accentText"
              onPress={() => onInsertChord(chord)}
            />
          ))}
    </ChipRow>
  );
}

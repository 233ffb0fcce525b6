import { memo, type ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { BottomBar } from '../../../components/toast/BottomBar';
import { getDiatonicChords, isValidKey } from '../../../music';

const DEFAULT_KEY = 'G';

type Props = {
  originalKey: string;
  /** Set only while the section labels are shown, so that typing does not render the chords. */
  sectionLabels: string[] | undefined;
  onToggleSections: () => void;
  onInsertChord: (chord: string) => void;
  onInsertSection: (label: string) => void;
};

/** Buttons for the chords of the key. "Section" swaps them for labels, which keeps the keyboard open. */
export const ChartInsertBar = memo(function ChartInsertBarContent({
  originalKey,
  sectionLabels,
  onToggleSections,
  onInsertChord,
  onInsertSection,
}: Props): ReactElement {
  const isChoosingSection = sectionLabels !== undefined;
  const chords = getDiatonicChords(
    isValidKey(originalKey) ? originalKey : DEFAULT_KEY,
  );
  return (
    <BottomBar>
      <ChipRow>
        <Chip
          label="Section"
          aria-expanded={isChoosingSection}
          trailingIcon={isChoosingSection ? 'close' : undefined}
          onPress={onToggleSections}
        />
        {isChoosingSection
          ? sectionLabels.map(label => (
              <Chip
                key={label}
                label={label}
                aria-label={`Insert ${label}`}
                color="accentText"
                onPress={() => onInsertSection(label)}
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
    </BottomBar>
  );
});

import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import styled from 'styled-components/native';
import { ErrorText } from '../../../components/ErrorText';
import { FieldFrame } from '../../../components/Field';
import { BareInput } from '../../../components/TextField';
import {
  getLineIndex,
  insertChord,
  insertSection,
  suggestSectionLabels,
  type TextEdit,
  type TextSelection,
} from '../../../model/chartEditing';
import { Column } from '../../../theme';
import { ChartInsertBar } from './ChartInsertBar';
import { PasteOffer } from './PasteOffer';
import { usePasteOffer } from './usePasteOffer';
import type { SongForm } from './useSongForm';
import { useStableCallback } from './useStableCallback';

const PLACEHOLDER = '{Verse 1}\n[G]Amazing [C]grace, how [G]sweet';

const Frame = styled(FieldFrame)`
  flex: 1;
  align-items: stretch;
`;

const Input = styled(BareInput)`
  min-height: 0;
  font-size: 15px;
  line-height: 23px;
`;

type Props = {
  form: SongForm;
  onCursorLineChange: (lineIndex: number) => void;
};

export function ChartInput({ form, onCursorLineChange }: Props): ReactElement {
  const { chartText } = form.draft;
  const { paste, detectPaste, dismissPaste } = usePasteOffer(chartText);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isChoosingSection, setIsChoosingSection] = useState(false);
  const lastSelection = useRef<TextSelection>({
    start: chartText.length,
    end: chartText.length,
  });
  // The selection is controlled only after an insertion: controlling it while typing makes the cursor jump.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  function applyEdit({ text, cursorOffset }: TextEdit): void {
    inputRef.current?.focus();
    lastSelection.current = { start: cursorOffset, end: cursorOffset };
    setForcedSelection(lastSelection.current);
    form.setText('chartText', text);
  }

  const toggleSections = useStableCallback(() =>
    setIsChoosingSection(!isChoosingSection),
  );
  const addChord = useStableCallback((chord: string) =>
    applyEdit(insertChord(chartText, lastSelection.current, chord)),
  );
  const addSection = useStableCallback((label: string) => {
    setIsChoosingSection(false);
    applyEdit(insertSection(chartText, lastSelection.current, label));
  });

  return (
    <Column $fill $gap={6}>
      <Frame $isFocused={isFocused}>
        <Input
          ref={inputRef}
          aria-label="Chart text"
          placeholder={PLACEHOLDER}
          multiline
          autoCorrect={false}
          spellCheck={false}
          textAlignVertical="top"
          $font="mono"
          value={chartText}
          selection={forcedSelection}
          onChangeText={text => {
            detectPaste(text);
            setForcedSelection(undefined);
            form.setText('chartText', text);
          }}
          onSelectionChange={event => {
            const { selection } = event.nativeEvent;
            lastSelection.current = selection;
            onCursorLineChange(getLineIndex(chartText, selection.start));
            setForcedSelection(undefined);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </Frame>
      <ErrorText message={form.errors.chartText} />
      {paste && (
        <PasteOffer paste={paste} form={form} onDismiss={dismissPaste} />
      )}
      <ChartInsertBar
        originalKey={form.originalKey}
        sectionLabels={
          isChoosingSection ? suggestSectionLabels(chartText) : undefined
        }
        onToggleSections={toggleSections}
        onInsertChord={addChord}
        onInsertSection={addSection}
      />
    </Column>
  );
}

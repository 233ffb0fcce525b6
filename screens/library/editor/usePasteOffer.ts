import { useState } from 'react';
import { findPastedLines } from '../../../model/chartEditing';
import { convertPastedText, type ImportedSong } from '../../../music';

/** Five times the longest chart. Converting more would block the screen for a chart that cannot be saved. */
const MAX_PASTE_LENGTH = 100_000;

export type Paste = { pastedText: string; song: ImportedSong };

type PasteOffer = {
  /** The last paste that can be converted, while `chartText` still holds it unchanged. */
  paste: Paste | null;
  /** Call it with each new value of the input. */
  detectPaste: (nextText: string) => void;
  dismissPaste: () => void;
};

export function usePasteOffer(chartText: string): PasteOffer {
  const [paste, setPaste] = useState<Paste | null>(null);

  function detectPaste(nextText: string): void {
    const pastedText = findPastedLines(chartText, nextText);
    if (pastedText !== null && pastedText.length <= MAX_PASTE_LENGTH) {
      const song = convertPastedText(pastedText);
      setPaste(song && { pastedText, song });
    }
  }

  return {
    paste: paste && chartText.includes(paste.pastedText) ? paste : null,
    detectPaste,
    dismissPaste: () => setPaste(null),
  };
}

import { useCallback, useState } from 'react';
import type { SectionJump } from '../body/types';

type CurrentSection = {
  index: number;
  jump: SectionJump | null;
  /** Scrolls to a section. */
  jumpTo: (sectionIndex: number) => void;
  /** Records the section that the player has scrolled to. */
  setIndex: (sectionIndex: number) => void;
};

export function useCurrentSection(): CurrentSection {
  const [index, setIndex] = useState(0);
  const [jump, setJump] = useState<SectionJump | null>(null);
  const jumpTo = useCallback((sectionIndex: number) => {
    setIndex(sectionIndex);
    setJump({ sectionIndex });
  }, []);
  return { index, jump, jumpTo, setIndex };
}

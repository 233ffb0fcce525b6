import type { SetPosition } from './types';

const MAX_SECTION_LABEL_LENGTH = 200;

/** Identifies a section on another device, which may hold another version of the chart. */
export type SectionReference = Omit<SetPosition, 'itemId' | 'key'>;

type Section = { label: string | null };

/** `label` as the API accepts it; empty for a section without a heading. */
export function toSectionLabel(label: string | null): string {
  const text = label ?? '';
  // Cut by code point, so that no surrogate pair is split.
  return text.length <= MAX_SECTION_LABEL_LENGTH
    ? text
    : [...text].slice(0, MAX_SECTION_LABEL_LENGTH).join('').trim();
}

function listIndexes(sections: Section[], sectionLabel: string): number[] {
  return sections.flatMap(({ label }, index) =>
    toSectionLabel(label) === sectionLabel ? [index] : [],
  );
}

export function getSectionReference(
  sections: Section[],
  sectionIndex: number,
): SectionReference {
  const sectionLabel = toSectionLabel(sections[sectionIndex]?.label ?? null);
  const occurrence = listIndexes(sections, sectionLabel).indexOf(sectionIndex);
  return {
    sectionIndex,
    sectionLabel: sectionLabel || null,
    sectionOccurrence: Math.max(0, occurrence),
  };
}

/** Matches by label, and by index when there is no label or `sections` lacks it. */
export function findSectionIndex(
  sections: Section[],
  { sectionIndex, sectionLabel, sectionOccurrence = 0 }: SectionReference,
): number {
  const indexes = sectionLabel ? listIndexes(sections, sectionLabel) : [];
  return indexes[sectionOccurrence] ?? indexes.at(-1) ?? sectionIndex;
}

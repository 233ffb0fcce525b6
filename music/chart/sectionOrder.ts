import type { Chart, ChartSection } from './types';

function normalizeLabel(label: string): string {
  return label.trim().toLowerCase();
}

/** Equal for two sections that read the same, wherever they are in the chart. */
function getContentKey({ label, lines }: ChartSection): string {
  return JSON.stringify([
    normalizeLabel(label ?? ''),
    lines.map(({ lyrics, chords }) => [lyrics, chords]),
  ]);
}

/**
 * The sections of each label, in chart order. A heading with no lines stands for
 * a repeat, so it resolves to the nearest section of that label that has lines.
 */
function groupByLabel(sections: ChartSection[]): Map<string, ChartSection[]> {
  const groups = new Map<string, ChartSection[]>();
  for (const section of sections) {
    if (section.label !== null) {
      const label = normalizeLabel(section.label);
      const group = groups.get(label) ?? [];
      group.push(section);
      groups.set(label, group);
    }
  }
  groups.forEach((group, label) => {
    let source = group.find(section => section.lines.length > 0) ?? group[0];
    const resolved = group.map(section => {
      source = section.lines.length > 0 ? section : source;
      return source;
    });
    groups.set(label, resolved);
  });
  return groups;
}

/** True when the next section with `label` directly follows its occurrence at `useIndex`. */
function isFollowedBySameLabel(
  chart: Chart,
  label: string,
  useIndex: number,
): boolean {
  const sectionIndexes = chart.sections.flatMap((section, index) =>
    normalizeLabel(section.label ?? '') === label ? index : [],
  );
  return sectionIndexes[useIndex + 1] === sectionIndexes[useIndex] + 1;
}

/** The distinct section labels of `chart`: the choices for a section order. */
export function listSectionLabels(chart: Chart): string[] {
  return [...groupByLabel(chart.sections).values()].flatMap(
    ([section]) => section.label ?? [],
  );
}

/**
 * Arranges `chart` by a list of labels; null or an empty list keeps it as written.
 *
 * - The nth use of a label is the nth section with that label, or else the last.
 * - A label twice in a row repeats its section, with a `repeatCount`, unless the
 *   chart also has that label twice in a row.
 * - A label that the chart no longer has is skipped.
 * - No section is hidden: those that the order does not reach follow it, marked
 *   `isOutsideOrder`, because they may have been added or renamed since.
 */
export function applySectionOrder(
  chart: Chart,
  sectionOrder: readonly string[] | null,
): Chart {
  const groups = groupByLabel(chart.sections);
  const useIndexes = new Map<string, number>();
  let previousLabel: string | undefined;
  const ordered: ChartSection[] = [];

  for (const label of (sectionOrder ?? []).map(normalizeLabel)) {
    const group = groups.get(label);
    if (group === undefined) {
      continue;
    }
    const lastUseIndex = useIndexes.get(label) ?? -1;
    const isRepeat =
      label === previousLabel &&
      !isFollowedBySameLabel(chart, label, lastUseIndex);
    const useIndex = isRepeat ? lastUseIndex : lastUseIndex + 1;
    useIndexes.set(label, useIndex);
    previousLabel = label;
    const section = group[Math.min(useIndex, group.length - 1)];
    const previous = ordered.at(-1);
    if (previous && getContentKey(previous) === getContentKey(section)) {
      previous.repeatCount++;
    } else {
      ordered.push({ ...section });
    }
  }
  if (ordered.length === 0) {
    return chart;
  }

  const shownKeys = new Set(ordered.map(getContentKey));
  const remaining: ChartSection[] = [];
  for (const section of [...groups.values()].flat()) {
    const contentKey = getContentKey(section);
    if (!shownKeys.has(contentKey)) {
      shownKeys.add(contentKey);
      remaining.push({ ...section, isOutsideOrder: true });
    }
  }
  remaining.sort((first, second) => first.lineIndex - second.lineIndex);

  const unlabeled = chart.sections.filter(section => section.label === null);
  return { sections: [...unlabeled, ...ordered, ...remaining] };
}

import { abbreviateLabel, listSectionLabels, type Chart } from '../music';

/** The server's limit on the length of `SetlistItem.sectionOrder`. */
export const MAX_SECTION_ORDER_LENGTH = 100;

/** One section of an order, played `repeatCount` times in a row. */
export type SectionStep = { label: string; repeatCount: number };

export function groupRepeats(labels: readonly string[]): SectionStep[] {
  const steps: SectionStep[] = [];
  for (const label of labels) {
    const lastStep = steps.at(-1);
    if (lastStep?.label === label) {
      lastStep.repeatCount += 1;
    } else {
      steps.push({ label, repeatCount: 1 });
    }
  }
  return steps;
}

export function expandRepeats(steps: readonly SectionStep[]): string[] {
  return steps.flatMap(({ label, repeatCount }) =>
    Array<string>(repeatCount).fill(label),
  );
}

/** Returns "V1 Ch V2 Ch ×2". */
export function formatSectionOrder(labels: readonly string[]): string {
  return groupRepeats(labels)
    .map(
      ({ label, repeatCount }) =>
        abbreviateLabel(label) + (repeatCount > 1 ? ` ×${repeatCount}` : ''),
    )
    .join(' ');
}

/**
 * Returns `sectionOrder` without the labels that `chart` no longer has, in the
 * chart's spelling. If none is left, returns the order as written.
 */
export function resolveSectionOrder(
  chart: Chart,
  sectionOrder: readonly string[] | null,
): string[] {
  const chartLabels = new Map(
    listSectionLabels(chart).map(label => [label.toLowerCase(), label]),
  );
  const resolveLabel = (label: string | null): string[] => {
    const chartLabel = label && chartLabels.get(label.toLowerCase());
    return chartLabel ? [chartLabel] : [];
  };
  const labels = (sectionOrder ?? []).flatMap(resolveLabel);
  return labels.length > 0
    ? labels
    : chart.sections.flatMap(({ label }) => resolveLabel(label));
}

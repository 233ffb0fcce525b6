import type { LayoutSection } from '../../music';

/** Returns "Chorus ×2", or the label alone for a section played once. */
export function formatRepeatedLabel(
  label: string | null,
  repeatCount: number,
): string {
  return repeatCount > 1 ? `${label} ×${repeatCount}` : (label ?? '');
}

export function formatSectionTitle({
  label,
  repeatCount,
  isOutsideOrder,
}: LayoutSection): string {
  const title = formatRepeatedLabel(label, repeatCount);
  return isOutsideOrder ? `${title} · Not in the order` : title;
}

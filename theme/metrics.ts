/** Dimensions in points. */
export const metrics = {
  gutter: 16,
  controlRadius: 8,
  cardRadius: 12,
  controlHeight: 48,
  touchTarget: 44,
  /** Width of a screen's content on a tablet. */
  maxContentWidth: 680,
} as const;

/** Font scale limit for text inside a control of fixed size. */
export const COMPACT_FONT_SCALE = 1.3;

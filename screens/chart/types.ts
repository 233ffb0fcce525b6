import type { ReactNode } from 'react';
import type { SetlistRow } from './setlist/types';

/** What the screen around a chart supplies, whatever state the chart is in. */
export type ChartFrameProps = {
  row?: SetlistRow;
  setlistBar?: ReactNode;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
  onBack?: () => void;
};

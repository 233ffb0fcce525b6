import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../theme';
import { SetlistPane } from '../../chart/SetlistPane';
import type { ChartPaneState } from './useChartPane';

type Props = { serviceId: string; pane: ChartPaneState };

/** Chart view inside Service detail, on a tablet. */
export function EmbeddedChart({ serviceId, pane }: Props): ReactElement {
  const isSplit = pane.layout === 'split';

  /** Returns false, which leaves the touch to the chart's own controls. */
  function observeTouch(): boolean {
    pane.markChartInUse();
    return false;
  }

  const fullScreenButton = isSplit ? (
    <IconButton
      icon="arrow-expand"
      label="Full screen"
      onPress={pane.enterFullScreen}
    />
  ) : (
    <IconButton
      icon="arrow-collapse"
      label="Exit full screen"
      onPress={pane.showService}
    />
  );
  return (
    <Column $fill onStartShouldSetResponderCapture={observeTouch}>
      <SetlistPane
        serviceId={serviceId}
        itemId={pane.itemId}
        onItemChange={pane.openItem}
        onPedalPress={pane.markChartInUse}
        headerActions={pane.canSplit && fullScreenButton}
        onBack={isSplit ? undefined : pane.showService}
      />
    </Column>
  );
}

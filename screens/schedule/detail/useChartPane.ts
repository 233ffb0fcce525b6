import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Service } from '../../../model/types';

const MIN_TABLET_SIDE = 520;
const MIN_SPLIT_WIDTH = 900;
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** The panes on screen: Service detail, Chart view, or both side by side. */
export type PaneLayout = 'service' | 'split' | 'chart';

export type ChartPaneState = {
  layout: PaneLayout;
  canSplit: boolean;
  itemId: string | undefined;
  /** Opens the chart of a row, in the pane on a tablet and on its own screen on a phone. */
  openItem: (itemId: string) => void;
  /** Keeps the chart on screen when the window becomes too narrow for both panes. */
  markChartInUse: () => void;
  enterFullScreen: () => void;
  /** Brings Service detail back from a full-screen chart. */
  showService: () => void;
};

/** A tablet shows charts inside Service detail in both orientations, so that rotation remounts none. */
export function useChartPane(service: Service): ChartPaneState {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const [itemId, setItemId] = useState<string>();
  const [isChartInUse, setIsChartInUse] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);

  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const canSplit = isTablet && width > height && width >= MIN_SPLIT_WIDTH;
  // Stored once, so that reordering the setlist does not change the open chart.
  if (canSplit && itemId === undefined && service.items.length > 0) {
    setItemId(service.items[0].id);
  }

  function getLayout(): PaneLayout {
    if (itemId === undefined) {
      return 'service';
    }
    if (canSplit) {
      return isFullScreen ? 'chart' : 'split';
    }
    return isChartInUse ? 'chart' : 'service';
  }

  function showService(): void {
    setIsFullScreen(false);
    setIsChartInUse(canSplit);
  }

  function openItem(openedItemId: string): void {
    if (isTablet || isChartInUse) {
      setItemId(openedItemId);
      setIsChartInUse(true);
    } else {
      navigation.navigate('ServiceChart', {
        serviceId: service.id,
        itemId: openedItemId,
      });
    }
  }

  const layout = getLayout();
  usePreventRemove(layout === 'chart', ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      showService();
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    layout,
    canSplit,
    itemId,
    openItem,
    markChartInUse: () => setIsChartInUse(true),
    enterFullScreen: () => {
      setIsChartInUse(true);
      setIsFullScreen(true);
    },
    showService,
  };
}

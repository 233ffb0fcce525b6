import { ChartScreen } from './ChartScreen';
import { ServiceChartScreen } from './ServiceChartScreen';

export const chartScreens = {
  Chart: ChartScreen,
  ServiceChart: {
    screen: ServiceChartScreen,
    // On iOS, a swipe to the previous song would otherwise leave the screen.
    options: { gestureEnabled: false },
  },
};

export const chartModals = {};

import { ChartScreen } from './ChartScreen';

export const chartScreens = {
  Chart: ChartScreen,
};

export const chartModals = {};

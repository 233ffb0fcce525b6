import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStage } from './stageContext';

type Props = {
  /** The height of `children`, reserved so that the chart does not move. */
  height: number;
  children: ReactNode;
};

/** Leaves `children` out of the stage's first render, so that the chart itself shows sooner. */
export function DeferredControls({ height, children }: Props): ReactElement {
  const { isFirstRender } = useStage();
  return isFirstRender ? <View style={{ height }} /> : <>{children}</>;
}

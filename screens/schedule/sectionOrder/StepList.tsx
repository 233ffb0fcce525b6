import type { Dispatch, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { useDragListProps } from '../../../components/useDragListProps';
import { metrics } from '../../../theme';
import { StepRow } from './StepRow';
import type { EditorStep, StepsAction } from './stepsReducer';

const styles = StyleSheet.create({
  container: {
    flex: 1,
    width: '100%',
    maxWidth: metrics.maxContentWidth,
    alignSelf: 'center',
  },
  list: { flex: 1 },
});

type Props = {
  steps: EditorStep[];
  dispatchSteps: Dispatch<StepsAction>;
  canRepeat: boolean;
  header: ReactElement;
  footer: ReactElement;
};

export function StepList({
  steps,
  dispatchSteps,
  canRepeat,
  header,
  footer,
}: Props): ReactElement {
  const dragListProps = useDragListProps();
  const moveStep = (fromIndex: number, toIndex: number): void =>
    dispatchSteps({ type: 'move', fromIndex, toIndex });

  function renderItem({
    item,
    drag,
    isActive,
  }: RenderItemParams<EditorStep>): ReactElement {
    const index = steps.indexOf(item);
    return (
      <StepRow
        step={item}
        index={index}
        isDragging={isActive}
        canRepeat={canRepeat}
        onDrag={drag}
        onMove={offset => moveStep(index, index + offset)}
        onRepeatCountChange={repeatCount =>
          dispatchSteps({ type: 'setRepeatCount', id: item.id, repeatCount })
        }
      />
    );
  }

  return (
    <DraggableFlatList
      {...dragListProps}
      data={steps}
      keyExtractor={step => String(step.id)}
      renderItem={renderItem}
      onDragEnd={({ from, to }) => moveStep(from, to)}
      containerStyle={styles.container}
      style={styles.list}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

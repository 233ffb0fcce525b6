import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';
import { useTheme } from 'styled-components/native';
import { useDragListProps } from '../../../components/useDragListProps';
import { moveItem } from '../../../model/setlist';
import type { Service, SetlistItem } from '../../../model/types';
import { useRefresh } from '../../../store/sync/useRefresh';
import { metrics } from '../../../theme';
import { EmptySetlist } from './EmptySetlist';
import { RowSheets, type RowSheet } from './RowSheets';
import { SetlistRow } from './SetlistRow';
import { useEditService } from './useEditService';

const styles = StyleSheet.create({
  container: {
    flex: 1,
    width: '100%',
    maxWidth: metrics.maxContentWidth,
    alignSelf: 'center',
  },
  list: { flex: 1 },
  content: { paddingBottom: 24 },
});

type Props = {
  service: Service;
  isEditable: boolean;
  /** The row whose chart is beside the list. */
  openItemId?: string;
  header: ReactElement;
  footer: ReactElement;
  onOpenItem: (itemId: string) => void;
};

/** The scrolling body of Service detail: the rows, between `header` and `footer`. */
export function Setlist({
  service,
  isEditable,
  openItemId,
  header,
  footer,
  onOpenItem,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();
  const dragListProps = useDragListProps();
  const editService = useEditService(service.id);
  const [sheet, setSheet] = useState<RowSheet | null>(null);
  // Shown until the new order is stored, so that a dropped row does not jump back.
  const [droppedItems, setDroppedItems] = useState<SetlistItem[] | null>(null);
  const items = droppedItems ?? service.items;

  async function moveRow(itemId: string, index: number): Promise<void> {
    if (index >= 0 && index < items.length) {
      await editService(latest => ({
        items: moveItem(latest.items, itemId, index),
      }));
      AccessibilityInfo.announceForAccessibility(
        `Moved to position ${index + 1}`,
      );
    }
  }

  async function dropRow({
    from,
    to,
    data,
  }: DragEndParams<SetlistItem>): Promise<void> {
    if (from !== to) {
      setDroppedItems(data);
      await moveRow(items[from].id, to);
      setDroppedItems(null);
    }
  }

  function renderItem({
    item,
    drag,
    isActive,
  }: RenderItemParams<SetlistItem>): ReactElement {
    const index = items.indexOf(item);
    const controls = {
      onDrag: drag,
      onMove: (offset: number) => moveRow(item.id, index + offset),
      onPressKey: () => setSheet({ name: 'key', itemId: item.id }),
      onPressMenu: () => setSheet({ name: 'menu', itemId: item.id }),
    };
    return (
      <SetlistRow
        item={item}
        index={index}
        isDragging={isActive}
        isOpen={item.id === openItemId}
        controls={isEditable ? controls : undefined}
        onOpen={() => onOpenItem(item.id)}
      />
    );
  }

  return (
    <>
      <DraggableFlatList
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        onDragEnd={dropRow}
        {...dragListProps}
        containerStyle={styles.container}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={<EmptySetlist isEditable={isEditable} />}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.accent}
          />
        }
      />
      {isEditable && sheet && (
        <RowSheets
          service={service}
          sheet={sheet}
          onSheetChange={setSheet}
          onMove={moveRow}
        />
      )}
    </>
  );
}

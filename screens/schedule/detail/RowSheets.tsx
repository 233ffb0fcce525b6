import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { getSongTitle } from '../../../model/serviceText';
import { insertItem, removeItem } from '../../../model/setlist';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectSongsById } from '../../../store/songs/selectors';
import { RowAssignSheet } from '../assign/RowAssignSheet';
import { RowKeySheet } from './RowKeySheet';
import { RowNoteSheet } from './RowNoteSheet';
import { useEditService } from './useEditService';

export type RowSheet = {
  name: 'menu' | 'key' | 'note' | 'assign';
  itemId: string;
};

type Props = {
  service: Service;
  sheet: RowSheet;
  onSheetChange: (sheet: RowSheet | null) => void;
  onMove: (itemId: string, index: number) => void;
};

/** The open sheet of a setlist row. Renders nothing once the row is removed. */
export function RowSheets({
  service,
  sheet,
  onSheetChange,
  onMove,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const editService = useEditService(service.id);
  const songsById = useAppSelector(selectSongsById);
  const index = service.items.findIndex(({ id }) => id === sheet.itemId);
  if (index === -1) {
    return null;
  }
  const item = service.items[index];
  const song = songsById[item.songId];
  const title = getSongTitle(song);
  const openSheet = (name: RowSheet['name']): void =>
    onSheetChange({ name, itemId: item.id });
  const sheetProps = { service, item, onClose: () => onSheetChange(null) };

  function removeRow(): void {
    editService(({ items }) => ({ items: removeItem(items, item.id) }), {
      message: `Removed ${title}`,
      getFields: ({ items }) => ({ items: insertItem(items, item, index) }),
    });
  }

  switch (sheet.name) {
    case 'key':
      return <RowKeySheet {...sheetProps} />;
    case 'note':
      return <RowNoteSheet {...sheetProps} title={title} />;
    case 'assign':
      return <RowAssignSheet {...sheetProps} title={title} />;
    case 'menu':
      return (
        <MenuSheet
          title={title}
          actions={[
            {
              label: 'Assign people',
              icon: 'account-multiple-plus-outline',
              onPress: () => openSheet('assign'),
            },
            {
              label: 'Change key',
              icon: 'music-accidental-sharp',
              onPress: () => openSheet('key'),
            },
            {
              label: item.notes ? 'Edit note' : 'Add note',
              icon: 'note-text-outline',
              onPress: () => openSheet('note'),
            },
            song?.chartType === 'text' && {
              label: 'Section order',
              icon: 'format-list-numbered',
              onPress: () =>
                navigation.navigate('SectionOrder', {
                  serviceId: service.id,
                  itemId: item.id,
                }),
            },
            index > 0 && {
              label: 'Move up',
              icon: 'arrow-up',
              onPress: () => onMove(item.id, index - 1),
            },
            index < service.items.length - 1 && {
              label: 'Move down',
              icon: 'arrow-down',
              onPress: () => onMove(item.id, index + 1),
            },
            {
              label: 'Remove from set',
              icon: 'playlist-remove',
              isDestructive: true,
              onPress: removeRow,
            },
          ]}
          onClose={sheetProps.onClose}
        />
      );
  }
}

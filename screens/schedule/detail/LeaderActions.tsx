import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { useShowToast } from '../../../components/toast/ToastProvider';
import type { Service } from '../../../model/types';
import { useAppDispatch } from '../../../store/hooks';
import { cancelService, deleteService } from '../../../store/services/thunks';
import { ConfirmActionSheet } from '../../common/ConfirmActionSheet';

type Props = { service: Service; onPublish: () => void };

/** A leader's buttons in Service detail's header, and the sheets that they open. */
export function LeaderActions({ service, onPublish }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'cancel' | 'delete' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id: serviceId, title, status } = service;

  const deleteLabel = status === 'draft' ? 'Delete draft' : 'Delete service';

  async function cancelAndReport(): Promise<void> {
    await dispatch(cancelService(serviceId));
    showToast({ message: 'Service cancelled' });
  }

  async function deleteAndLeave(): Promise<void> {
    await dispatch(deleteService(serviceId));
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit service"
        onPress={() => navigation.navigate('ServiceEditor', { serviceId })}
      />
      <IconButton
        icon="dots-vertical"
        label="More"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={title}
          actions={[
            {
              label: 'Duplicate',
              icon: 'content-copy',
              description: 'To another date, or weekly',
              onPress: () =>
                navigation.navigate('DuplicateService', { serviceId }),
            },
            status === 'published' && {
              label: 'Cancel service',
              icon: 'calendar-remove-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('cancel'),
            },
            status === 'cancelled' && {
              label: 'Publish again',
              icon: 'send-outline',
              onPress: onPublish,
            },
            status !== 'published' && {
              label: deleteLabel,
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}

      {openSheet === 'cancel' && (
        <ConfirmActionSheet
          title="Cancel this service?"
          message={`Everyone assigned to ${title} is notified. You can publish it again later.`}
          confirmLabel="Cancel service"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={cancelAndReport}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmActionSheet
          title={`${deleteLabel}?`}
          message={`${title} and its setlist are deleted for the whole team. The songs stay in the library.`}
          confirmLabel={deleteLabel}
          cancelLabel="Keep it"
          isDestructive
          onConfirm={deleteAndLeave}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

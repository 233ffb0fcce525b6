import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline, selectSyncState } from '../../store/sync/selectors';

/** Tells a detail screen's user about an edit of its record that the server does not have. */
export function SyncBanner({
  recordId,
}: {
  recordId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const syncState = useAppSelector(state => selectSyncState(state, recordId));
  const isOffline = useAppSelector(selectIsOffline);
  const openConflict = (): void =>
    navigation.navigate('Conflict', { recordId });

  switch (syncState) {
    case 'synced':
      return null;
    case 'pending':
      // Online, an edit is pending only for a moment, and a banner would make the screen jump.
      return isOffline ? (
        <Banner
          icon="cloud-upload-outline"
          tone="neutral"
          message="Saved on this device, waiting to send"
        />
      ) : null;
    case 'conflict':
      return (
        <Banner
          icon="source-branch"
          message="Changed by someone else too. Tap to choose."
          onPress={openConflict}
        />
      );
    case 'refused':
      return (
        <Banner
          icon="alert-circle-outline"
          tone="error"
          message="Your change wasn't accepted. Tap to see why."
          onPress={openConflict}
        />
      );
  }
}

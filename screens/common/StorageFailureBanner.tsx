import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasStorageFailed } from '../../store/sync/selectors';
import { storageFailureDismissed } from '../../store/sync/slice';
import { NoticeSheet } from './NoticeSheet';

/** Reports a failed storage write that no screen was waiting for. */
export function StorageFailureBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const [isExplaining, setIsExplaining] = useState(false);

  function dismissFailure(): void {
    setIsExplaining(false);
    dispatch(storageFailureDismissed());
  }

  if (!hasStorageFailed) {
    return null;
  }
  return (
    <>
      <Banner
        icon="alert-circle-outline"
        tone="error"
        message="Couldn't save on this device. Tap for details."
        onPress={() => setIsExplaining(true)}
      />
      {isExplaining && (
        <NoticeSheet
          title="Storage may be full"
          message="Recent downloads, drafts or settings weren't saved, so they may be missing offline or after a restart. Free up some space, then pull down on Services to refresh."
          onClose={dismissFailure}
        />
      )}
    </>
  );
}

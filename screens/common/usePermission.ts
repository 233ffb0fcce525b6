import { useEffect, useState } from 'react';
import { useDevice } from '../../contexts';

export type PermissionStatus = 'checking' | 'granted' | 'denied';

type Capability = {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
};

/** Requests the permission at mount, and rechecks it on each return from the system settings. */
export function usePermission(capability: Capability): PermissionStatus {
  const { appLifecycle } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>('checking');

  useEffect(() => {
    function updateStatus(result: Promise<boolean>): void {
      result.then(
        isGranted => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('denied'),
      );
    }
    updateStatus(capability.requestPermission());
    // Android reports its own prompt as a return to the foreground, so a request here would loop.
    return appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        updateStatus(capability.hasPermission());
      }
    });
  }, [appLifecycle, capability]);

  return status;
}

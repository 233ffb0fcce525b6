import { useShowToast } from '../../../components/toast/ToastProvider';
import { useDevice } from '../../../contexts';
import type { PickedFile } from '../../../services/device/fileTypes';

/** Returns a function that opens the system picker, and calls `onPicked` unless it is cancelled or fails. */
export function usePickPdf(
  onPicked: (file: PickedFile) => void,
): () => Promise<void> {
  const { documentPicker } = useDevice();
  const showToast = useShowToast();
  return async () => {
    const file = await documentPicker.pickPdf().catch(() => {
      showToast({ message: "Couldn't open your files.", isError: true });
      return null;
    });
    if (file) {
      onPicked(file);
    }
  };
}

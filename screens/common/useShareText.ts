import { useShowToast } from '../../components/toast/ToastProvider';
import { useDevice } from '../../contexts';

/** Returns a function that opens the system share sheet, and shows a toast if it cannot. */
export function useShareText(): (text: string, title?: string) => void {
  const { shareSheet } = useDevice();
  const showToast = useShowToast();
  return (text, title) => {
    shareSheet.shareText(text, title).catch(() =>
      showToast({
        message: "Couldn't open sharing. Try again.",
        isError: true,
      }),
    );
  };
}

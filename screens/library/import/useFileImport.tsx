import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/sheet/Sheet';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { useDevice } from '../../../contexts';
import { useAsyncAction } from '../../../store/hooks';

type CopyProgress = { copiedCount: number; totalCount: number };

type FileImport = {
  /** Picks song files and opens their import. Ignored while a pick is running. */
  startFileImport: () => void;
  /** Shown while the phone copies the picked files. Render it anywhere in the screen. */
  progressSheet: ReactNode;
};

export function useFileImport(): FileImport {
  const navigation = useNavigation();
  const { documentPicker } = useDevice();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<CopyProgress | null>(null);
  const [isSheetDismissed, setIsSheetDismissed] = useState(false);

  const picking = useAsyncAction(async () => {
    setIsSheetDismissed(false);
    try {
      const files = await documentPicker.pickFiles((copiedCount, totalCount) =>
        setProgress({ copiedCount, totalCount }),
      );
      if (files.length > 0) {
        navigation.navigate('SongImport', { source: { files } });
      }
    } catch {
      showToast({ message: "Couldn't open your files.", isError: true });
    } finally {
      setProgress(null);
    }
  });

  return {
    startFileImport: () => picking.run(),
    progressSheet: progress && !isSheetDismissed && (
      <Sheet
        title="Opening your files"
        subtitle={`${progress.copiedCount} of ${progress.totalCount}`}
        onClose={() => setIsSheetDismissed(true)}
      >
        <ProgressBar
          label="Opening files"
          progress={progress.copiedCount / progress.totalCount}
        />
      </Sheet>
    ),
  };
}

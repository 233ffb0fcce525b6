import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { ProgressBar } from '../../components/ProgressBar';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../store/hooks';
import { selectPdfUpload } from '../../store/pdf/selectors';
import { retryPdfUpload } from '../../store/pdf/thunks';
import { Body, Card, Secondary } from '../../theme';

/** The progress or failure of a song's PDF upload. Renders nothing once the server has the file. */
export function PdfUploadStatus({
  songId,
}: {
  songId: string;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const upload = useAppSelector(state => selectPdfUpload(state, songId));
  const retrying = useAsyncAction(() => dispatch(retryPdfUpload(songId)));

  switch (upload?.status) {
    case undefined:
      return null;
    case 'waiting':
      return (
        <Card $gap={4}>
          <Body $font="semiBold">PDF waiting to upload</Body>
          <Secondary>
            You can play it now. Your team gets it once it uploads.
          </Secondary>
        </Card>
      );
    case 'uploading':
      return (
        <Card $gap={10}>
          <Body $font="semiBold">
            Uploading PDF · {Math.round(upload.progress * 100)}%
          </Body>
          <ProgressBar label="Uploading PDF" progress={upload.progress} />
        </Card>
      );
    case 'failed':
      return (
        <Card $gap={8}>
          <Body $font="semiBold" $color="warning">
            Upload failed
          </Body>
          <Secondary>
            {upload.message} The PDF is only on this device.
          </Secondary>
          <ErrorText message={retrying.error?.message} />
          <Button
            label="Retry"
            icon="refresh"
            isBusy={retrying.isPending}
            onPress={() => retrying.run()}
          />
        </Card>
      );
  }
}

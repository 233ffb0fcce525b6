import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ProgressBar } from '../../components/ProgressBar';
import { SwitchRow } from '../../components/SwitchRow';
import { formatCount } from '../../model/formatCount';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectLibraryDownload,
  type DownloadProgress,
} from '../../store/offline/selectors';
import { selectSettings } from '../../store/preferences/selectors';
import { updateSettings } from '../../store/preferences/thunks';
import { selectIsOffline } from '../../store/sync/selectors';

const ProgressLine = styled.View`
  padding: 6px 0 2px;
`;

function describeDownload(
  { storedCount, totalCount }: DownloadProgress,
  isOn: boolean,
  isOffline: boolean,
): string | undefined {
  if (totalCount === 0) {
    return undefined;
  }
  if (storedCount === totalCount) {
    return 'Every chart is on this device';
  }
  const counts = `${storedCount} of ${formatCount(totalCount, 'chart')}`;
  if (!isOn) {
    return `${counts} on this device`;
  }
  return isOffline
    ? `${counts} saved. Waiting for a connection.`
    : `Downloading: ${counts} saved`;
}

export function OfflineLibraryRow(): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(
    state => selectSettings(state).keepLibraryOffline,
  );
  const isOffline = useAppSelector(selectIsOffline);
  const download = useAppSelector(selectLibraryDownload);
  const { storedCount, totalCount } = download;
  return (
    <SwitchRow
      label="Keep whole library offline"
      description={describeDownload(download, isOn, isOffline)}
      value={isOn}
      onChange={keepLibraryOffline =>
        dispatch(updateSettings({ keepLibraryOffline }))
      }
    >
      {isOn && storedCount < totalCount && (
        <ProgressLine>
          <ProgressBar
            label="Library download"
            progress={storedCount / totalCount}
          />
        </ProgressLine>
      )}
    </SwitchRow>
  );
}

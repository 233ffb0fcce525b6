import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { useDevice } from '../../../contexts';
import type { Song } from '../../../model/types';
import type { PdfViewHandle } from '../../../services/device/pdf/types';
import type { PedalDirection } from '../../../services/device/types';
import { usePdfFile, type PdfFileStatus } from '../../../store/pdf/usePdfFile';
import { Column, metrics } from '../../../theme';
import { ChartUnavailable } from '../../common/ChartUnavailable';
import { stackElements } from './createSlots';
import type { ScrollProps } from './types';

const styles = StyleSheet.create({
  callouts: {
    flexGrow: 0,
    maxHeight: '30%',
    paddingHorizontal: metrics.gutter,
  },
});

const Cover = styled.View`
  background-color: ${({ theme }) => theme.colors.background};
`;

type Props = ScrollProps & { song: Song; callouts: ReactNode[] };

function PdfStatus({
  status,
  onRetry,
}: {
  status: PdfFileStatus;
  onRetry: () => void;
}): ReactElement {
  if (status !== 'pending') {
    return <ChartUnavailable status={status} onRetry={onRetry} />;
  }
  return (
    <ScrollContent>
      <EmptyState
        icon="cloud-upload-outline"
        title="This PDF is still uploading"
        message="It appears here once it has arrived from the device that added it."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollContent>
  );
}

/** The pages of a PDF chart, under its notes. Give it a `key` per file. */
export function PdfChart({
  song,
  callouts,
  ref,
  ...scrollProps
}: Props): ReactElement {
  const { PdfView } = useDevice();
  const file = usePdfFile(song);
  const viewRef = useRef<PdfViewHandle>(null);
  const [viewStatus, setViewStatus] = useState<
    'downloading' | 'ready' | 'failed'
  >('downloading');
  const status = file.path ? viewStatus : file.status;

  function scrollPage(direction: PedalDirection): void {
    if (status === 'ready') {
      viewRef.current?.scrollPage(direction);
    } else if (status !== 'downloading') {
      scrollProps.onEdgeReached(direction);
    }
  }
  useImperativeHandle(ref, () => ({ scrollPage }));

  function retryLoad(): void {
    setViewStatus('downloading');
    file.retry();
  }

  return (
    <Column $fill>
      <ScrollView style={styles.callouts}>{stackElements(callouts)}</ScrollView>
      <Column $fill>
        {file.path && viewStatus !== 'failed' && (
          <PdfView
            {...scrollProps}
            ref={viewRef}
            path={file.path}
            onLoad={() => setViewStatus('ready')}
            onError={() => setViewStatus('failed')}
            onPedalPress={scrollPage}
          />
        )}
        {status !== 'ready' && (
          <Cover style={StyleSheet.absoluteFill}>
            <PdfStatus status={status} onRetry={retryLoad} />
          </Cover>
        )}
      </Column>
    </Column>
  );
}

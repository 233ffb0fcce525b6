import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { Header } from '../../components/Header';
import { Skeleton } from '../../components/Skeleton';
import type { AppError } from '../../model/errors';
import { Column, contentContainerStyle } from '../../theme';
import { AppScreen } from '../common/AppScreen';
import { RevisionRow } from './history/RevisionRow';
import { useSongHistory } from './history/useSongHistory';

const Footer = styled(Column)`
  padding-top: 16px;
`;

type HistoryErrorProps = { error: AppError; onRetry: () => void };

function HistoryError({ error, onRetry }: HistoryErrorProps): ReactElement {
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={
        isOffline ? 'History needs a connection' : "Couldn't load the history"
      }
      message={
        isOffline ? 'Earlier versions are kept on the server.' : error.message
      }
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

export function SongHistoryScreen({
  route,
}: StaticScreenProps<{ songId: string }>): ReactElement {
  const navigation = useNavigation();
  const { revisions, hasMore, isLoading, error, loadMore } = useSongHistory(
    route.params.songId,
  );
  const savedRevisions = revisions.filter(({ kind }) => kind === 'saved');

  return (
    <AppScreen header={<Header title="History" onBack={navigation.goBack} />}>
      <FlatList
        data={revisions}
        keyExtractor={revision => String(revision.id)}
        renderItem={({ item }) => (
          <RevisionRow
            revision={item}
            previousRevision={savedRevisions.find(({ id }) => id < item.id)}
            isCurrent={item === savedRevisions[0]}
          />
        )}
        contentContainerStyle={contentContainerStyle}
        ListEmptyComponent={
          error ? (
            <HistoryError error={error} onRetry={loadMore} />
          ) : (
            <Skeleton label="Loading history" />
          )
        }
        ListFooterComponent={
          hasMore ? (
            <Footer $gap={8}>
              <ErrorText message={error?.message} />
              <Button
                label="Show older versions"
                variant="neutral"
                isBusy={isLoading}
                onPress={loadMore}
              />
            </Footer>
          ) : null
        }
      />
    </AppScreen>
  );
}

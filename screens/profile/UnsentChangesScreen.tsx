import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FooterBar } from '../../components/FooterBar';
import { Header } from '../../components/Header';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentEdits } from '../../store/sync/unsentEdits';
import { useRefresh } from '../../store/sync/useRefresh';
import { Column, contentContainerStyle, Secondary } from '../../theme';
import { AppScreen } from '../common/AppScreen';
import { UnsentEditRow } from './UnsentEditRow';

const SectionIntro = styled(Column)`
  padding: 8px 0 4px;
`;

export function UnsentChangesScreen(): ReactElement {
  const navigation = useNavigation();
  const edits = useAppSelector(selectUnsentEdits);
  const { isRefreshing, refresh } = useRefresh();
  const pendingEdits = edits.filter(edit => !edit.failure);
  const sections = [
    {
      title: 'Needs your attention',
      description: 'These stay on this device until you decide.',
      data: edits.filter(edit => edit.failure),
    },
    {
      title: 'Waiting to send',
      description: "These send by themselves when you're connected.",
      data: pendingEdits,
    },
  ].filter(section => section.data.length > 0);

  return (
    <AppScreen
      header={<Header title="Unsent changes" onBack={navigation.goBack} />}
      footer={
        pendingEdits.length > 0 && (
          <FooterBar>
            <Button
              label="Send now"
              icon="cloud-upload-outline"
              fill
              isBusy={isRefreshing}
              onPress={refresh}
            />
          </FooterBar>
        )
      }
    >
      <SectionList
        sections={sections}
        keyExtractor={edit => edit.recordId}
        renderItem={({ item }) => <UnsentEditRow edit={item} />}
        renderSectionHeader={({ section }) => (
          <SectionIntro>
            <SectionHeader title={section.title} />
            <Secondary>{section.description}</Secondary>
          </SectionIntro>
        )}
        stickySectionHeadersEnabled={false}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            title="Everything is sent"
            message="Your team has all your changes."
          >
            <Button label="Done" onPress={navigation.goBack} />
          </EmptyState>
        }
        contentContainerStyle={contentContainerStyle}
      />
    </AppScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FooterBar } from '../../components/FooterBar';
import { Header } from '../../components/Header';
import { selectOwnAwayPeriods } from '../../store/away/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/services/selectors';
import { contentContainerStyle } from '../../theme';
import { AppScreen } from '../common/AppScreen';
import { AwayPeriodRow } from './away/AwayPeriodRow';

/** The user's away periods that have not ended. */
export function AwayDatesScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const periods = useAppSelector(selectOwnAwayPeriods).filter(
    ({ endDate }) => endDate >= today,
  );
  return (
    <AppScreen
      header={<Header title="Dates I'm away" onBack={navigation.goBack} />}
      footer={
        <FooterBar>
          <Button
            label="Add away dates"
            icon="plus"
            variant="filled"
            fill
            onPress={() => navigation.navigate('AwayEditor', {})}
          />
        </FooterBar>
      }
    >
      <FlatList
        data={periods}
        renderItem={({ item }) => <AwayPeriodRow period={item} />}
        contentContainerStyle={contentContainerStyle}
        ListEmptyComponent={
          <EmptyState
            icon="bag-suitcase-outline"
            title="No away dates"
            message="Add the days you can't serve. Only you and your team's leaders see them."
          />
        }
      />
    </AppScreen>
  );
}

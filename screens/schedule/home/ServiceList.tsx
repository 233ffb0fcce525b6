import { useMemo, type ReactElement } from 'react';
import {
  FlatList,
  RefreshControl,
  type ListRenderItemInfo,
} from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { formatServiceMonth } from '../../../model/serviceText';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import {
  selectNextService,
  selectPastServices,
  selectToday,
  selectUpcomingServices,
} from '../../../store/services/selectors';
import { useRefresh } from '../../../store/sync/useRefresh';
import { selectTimeZone } from '../../../store/teams/selectors';
import { contentContainerStyle, Label } from '../../../theme';
import { EmptySchedule } from './EmptySchedule';
import { NextServiceCard } from './NextServiceCard';
import { ServiceRow } from './ServiceRow';

/** The rows that fit on a phone, and how many of them the next service's card displaces. */
const VISIBLE_ROW_COUNT = 8;
const CARD_ROW_COUNT = 3;

const MonthHeading = styled(Label)`
  padding: 16px 0 2px;
`;

/** One tab of Home: the services under month headings, led by the next one's card. */
export function ServiceList({ isPast }: { isPast: boolean }): ReactElement {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const services = useAppSelector(
    isPast ? selectPastServices : selectUpcomingServices,
  );
  const nextService = useAppSelector(state =>
    isPast ? undefined : selectNextService(state),
  );
  const listedServices = useMemo(
    () => services.filter(service => service !== nextService),
    [services, nextService],
  );

  const formatMonth = ({ startsAt }: Service): string =>
    formatServiceMonth(startsAt, timeZone, today);

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<Service>): ReactElement {
    const month = formatMonth(item);
    const isFirstOfMonth =
      index === 0 || formatMonth(listedServices[index - 1]) !== month;
    return (
      <>
        {isFirstOfMonth && <MonthHeading role="heading">{month}</MonthHeading>}
        <ServiceRow service={item} />
      </>
    );
  }

  return (
    <FlatList
      data={listedServices}
      renderItem={renderItem}
      initialNumToRender={
        nextService ? VISIBLE_ROW_COUNT - CARD_ROW_COUNT : VISIBLE_ROW_COUNT
      }
      windowSize={7}
      contentContainerStyle={contentContainerStyle}
      ListHeaderComponent={
        nextService && <NextServiceCard service={nextService} />
      }
      ListEmptyComponent={
        nextService ? null : <EmptySchedule isPast={isPast} />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
        />
      }
    />
  );
}

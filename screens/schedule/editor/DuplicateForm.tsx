import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { FooterBar } from '../../../components/FooterBar';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { ScrollContent } from '../../../components/ScrollContent';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { getLocalDate } from '../../../model/dates';
import {
  buildDuplicates,
  getNextWeeklyDate,
  MAX_WEEK_COUNT,
  type DuplicateOptions,
} from '../../../model/duplicateService';
import { formatCount } from '../../../model/formatCount';
import { getDateError } from '../../../model/serviceValidation';
import type { Service } from '../../../model/types';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../../store/hooks';
import { createServiceCopies } from '../../../store/schedule/thunks';
import { selectToday } from '../../../store/services/selectors';
import { selectTimeZone } from '../../../store/teams/selectors';
import { Column } from '../../../theme';
import { AppScreen } from '../../common/AppScreen';
import { DateTimeField } from '../../common/DateTimeField';
import { DuplicatePreview } from './DuplicatePreview';

export function DuplicateForm({ service }: { service: Service }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);
  const [options, setOptions] = useState<DuplicateOptions>({
    firstDate: getNextWeeklyDate(
      getLocalDate(service.startsAt, timeZone),
      today,
    ),
    weekCount: 1,
    hasSongs: true,
    hasBand: true,
  });
  const changeOptions = (change: Partial<DuplicateOptions>): void =>
    setOptions({ ...options, ...change });
  const copies = buildDuplicates(service, options, timeZone);
  const dateError = copies
    .map(({ startsAt }) => getDateError(startsAt))
    .find(Boolean);
  const draftCountText = formatCount(copies.length, 'draft');

  const creating = useAsyncAction(async () => {
    const serviceIds = await dispatch(createServiceCopies(copies));
    showToast({ message: `Created ${draftCountText}` });
    navigation.dispatch(
      serviceIds.length === 1
        ? StackActions.popTo('ServiceDetail', { serviceId: serviceIds[0] })
        : StackActions.popTo('Home'),
    );
  });

  return (
    <AppScreen
      header={<Header title="Duplicate service" onClose={navigation.goBack} />}
      footer={
        <FooterBar>
          <Column $fill $gap={8}>
            <ErrorText message={creating.error?.message} />
            <Button
              label={`Create ${draftCountText}`}
              variant="filled"
              disabled={Boolean(dateError)}
              isBusy={creating.isPending}
              onPress={() => creating.run()}
            />
          </Column>
        </FooterBar>
      }
    >
      <ScrollContent>
        <DateTimeField
          label="Date"
          mode="date"
          value={options.firstDate}
          error={dateError}
          onChange={firstDate => changeOptions({ firstDate })}
        />
        <View>
          <ListRow
            size="setting"
            title="Weeks"
            subtitle={options.weekCount === 1 ? 'Just once' : 'One each week'}
            actions={
              <Stepper
                label="weeks"
                value={options.weekCount}
                minimum={1}
                maximum={MAX_WEEK_COUNT}
                onChange={weekCount => changeOptions({ weekCount })}
              />
            }
          />
          <SwitchRow
            label="Include songs"
            description="With their keys and notes"
            value={options.hasSongs}
            onChange={hasSongs => changeOptions({ hasSongs })}
          />
          <SwitchRow
            label="Include band"
            description="No one is notified until you publish"
            value={options.hasBand}
            onChange={hasBand => changeOptions({ hasBand })}
          />
        </View>
        <DuplicatePreview
          title={service.title}
          startInstants={copies.map(copy => copy.startsAt)}
        />
      </ScrollContent>
    </AppScreen>
  );
}

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ErrorText } from '../../components/ErrorText';
import { Header } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import { ScrollContent } from '../../components/ScrollContent';
import { validateAwayPeriod } from '../../model/serviceValidation';
import { selectAwayPeriodsById } from '../../store/away/selectors';
import { saveAwayPeriod, type AwayPeriodEdit } from '../../store/away/thunks';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../store/hooks';
import { selectToday } from '../../store/services/selectors';
import { AppScreen } from '../common/AppScreen';
import { DateTimeField } from '../common/DateTimeField';
import { useDiscardPrompt } from '../common/useDiscardPrompt';
import { AssignedServicesNotice } from './away/AssignedServicesNotice';

export function AwayEditorScreen({
  route,
}: StaticScreenProps<{ periodId?: string }>): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const storedPeriod = useAppSelector(
    state => selectAwayPeriodsById(state)[route.params.periodId ?? ''],
  );
  const [initialPeriod] = useState<AwayPeriodEdit>(
    storedPeriod ?? { startDate: today, endDate: today, version: 0 },
  );
  const [period, setPeriod] = useState(initialPeriod);
  const { discardSheet, allowExit } = useDiscardPrompt({
    isDirty: period !== initialPeriod,
    message: "These dates haven't been saved.",
  });
  const errors = validateAwayPeriod(period, today);

  const saving = useAsyncAction(async () => {
    if (!errors.startDate && !errors.endDate) {
      await dispatch(saveAwayPeriod(period));
      allowExit();
      navigation.goBack();
    }
  });

  function changeStartDate(startDate: string): void {
    setPeriod({
      ...period,
      startDate,
      endDate: period.endDate < startDate ? startDate : period.endDate,
    });
  }

  return (
    <AppScreen
      header={
        <Header title="I'm away" onClose={navigation.goBack}>
          <HeaderButton
            label="Save"
            variant="filled"
            isBusy={saving.isPending}
            onPress={() => saving.run()}
          />
        </Header>
      }
    >
      <ScrollContent>
        <ErrorText message={saving.error?.message} />
        <DateTimeField
          label="First day"
          mode="date"
          value={period.startDate}
          error={errors.startDate}
          onChange={changeStartDate}
        />
        <DateTimeField
          label="Last day"
          mode="date"
          value={period.endDate}
          error={errors.endDate}
          onChange={endDate => setPeriod({ ...period, endDate })}
        />
        <AssignedServicesNotice
          startDate={period.startDate}
          endDate={period.endDate}
        />
      </ScrollContent>
      {discardSheet}
    </AppScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DateTile } from '../../../components/DateTile';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { formatDateRange } from '../../../model/availability';
import { DAY_MS, formatInTimeZone } from '../../../model/dates';
import { toAppError } from '../../../model/errors';
import { formatCount } from '../../../model/formatCount';
import type { AwayPeriod } from '../../../model/types';
import { deleteAwayPeriod, saveAwayPeriod } from '../../../store/away/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { Row } from '../../../theme';
import { SyncMark } from '../../common/SyncMark';

export function AwayPeriodRow({
  period,
}: {
  period: AwayPeriod;
}): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { id, startDate, endDate } = period;
  const rangeText = formatDateRange(period);
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;

  function showError(error: unknown): void {
    showToast({ message: toAppError(error).message, isError: true });
  }

  function restorePeriod(): void {
    dispatch(saveAwayPeriod({ startDate, endDate, version: 0 })).catch(
      showError,
    );
  }

  async function removePeriod(): Promise<void> {
    await dispatch(deleteAwayPeriod(id));
    showToast({
      message: `Removed ${rangeText}`,
      action: { label: 'Undo', onPress: restorePeriod },
    });
  }

  return (
    <ListRow
      title={rangeText}
      subtitle={formatCount(dayCount, 'day')}
      leading={
        <DateTile
          caption={formatInTimeZone(startDate, 'UTC', 'EEE')}
          day={formatInTimeZone(startDate, 'UTC', 'd')}
        />
      }
      actions={
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${rangeText}`}
          color="textSecondary"
          onPress={() => removePeriod().catch(showError)}
        />
      }
      onPress={() => navigation.navigate('AwayEditor', { periodId: id })}
    >
      <Row>
        <SyncMark recordId={id} />
      </Row>
    </ListRow>
  );
}

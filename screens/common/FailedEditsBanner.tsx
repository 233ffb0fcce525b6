import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { formatCount } from '../../model/formatCount';
import { selectFailedEdits } from '../../store/conflicts/selectors';
import { useAppSelector } from '../../store/hooks';

/** Leads to the edits that wait for the user's decision. */
export function FailedEditsBanner(): ReactElement | null {
  const navigation = useNavigation();
  const failedCount = useAppSelector(state => selectFailedEdits(state).length);
  if (failedCount === 0) {
    return null;
  }
  return (
    <Banner
      icon="alert-circle-outline"
      message={`${formatCount(failedCount, 'change')} not sent. Tap to review.`}
      onPress={() => navigation.navigate('UnsentChanges')}
    />
  );
}

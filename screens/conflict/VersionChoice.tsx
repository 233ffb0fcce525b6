import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Comparison } from '../../components/Comparison';
import { ErrorText } from '../../components/ErrorText';
import { FooterBar } from '../../components/FooterBar';
import { Header } from '../../components/Header';
import { ScrollContent } from '../../components/ScrollContent';
import { formatTimestamp } from '../../model/dates';
import type { Difference } from '../../model/differences';
import type { Service, Song } from '../../model/types';
import { discardMine, keepMine } from '../../store/conflicts/thunks';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../store/hooks';
import { selectTimeZone } from '../../store/teams/selectors';
import { Body, Column, Row, Secondary } from '../../theme';
import { AppScreen } from '../common/AppScreen';
import { useOtherEditor } from './useOtherEditor';

type Props = {
  mine: Song | Service;
  theirs: Song | Service;
  differences: Difference[];
  /** Says what happens to the version that is not chosen. */
  consequence: string;
};

export function VersionChoice({
  mine,
  theirs,
  differences,
  consequence,
}: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const timeZone = useAppSelector(selectTimeZone);
  const { subject, versionName } = useOtherEditor(theirs.updatedBy);
  const choice = useAsyncAction(async (resolveConflict: typeof keepMine) => {
    await dispatch(resolveConflict(mine.id));
    navigation.goBack();
  });

  return (
    <AppScreen
      header={<Header title="Two versions" onClose={navigation.goBack} />}
      footer={
        <FooterBar>
          <Column $fill $gap={8}>
            <ErrorText message={choice.error?.message} />
            <Row>
              <Button
                label="Keep mine"
                fill
                disabled={choice.isPending}
                onPress={() => choice.run(keepMine)}
              />
              <Button
                label="Use theirs"
                fill
                disabled={choice.isPending}
                onPress={() => choice.run(discardMine)}
              />
            </Row>
          </Column>
        </FooterBar>
      }
    >
      <ScrollContent gap={14}>
        <Body $color="textSecondary">
          {subject} changed <Body>{theirs.title}</Body> while you were editing
          it.
        </Body>
        <Comparison
          left={{
            name: 'Yours',
            caption: formatTimestamp(mine.updatedAt, timeZone),
          }}
          right={{
            name: versionName,
            caption: formatTimestamp(theirs.updatedAt, timeZone),
          }}
          differences={differences}
        />
        <Secondary>
          {differences.length > 0
            ? `Everything else is the same. ${consequence}`
            : 'Both versions say the same thing, so either choice is fine.'}
        </Secondary>
      </ScrollContent>
    </AppScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { SectionHeader } from '../../../components/SectionHeader';
import type { Service } from '../../../model/types';
import { useAppSelector } from '../../../store/hooks';
import { selectServiceStartText } from '../../../store/schedule/selectors';
import { Body, Column, Content, Row, Secondary, Title } from '../../../theme';
import { StatusBadge } from '../StatusBadge';
import { ReplyCard } from './ReplyCard';

type Props = { service: Service; isEditable: boolean };

/** Everything above the first setlist row. */
export function ServiceSummary({ service, isEditable }: Props): ReactElement {
  const navigation = useNavigation();
  const startText = useAppSelector(state =>
    selectServiceStartText(state, service),
  );
  return (
    <Content $gap={8}>
      <Column $gap={4}>
        <Title>{service.title}</Title>
        <Row $wrap>
          <Body $color="textSecondary">{startText}</Body>
          <StatusBadge status={service.status} />
        </Row>
      </Column>
      {service.notes ? <Secondary selectable>{service.notes}</Secondary> : null}
      <ReplyCard service={service} />
      <SectionHeader
        title="Setlist"
        action={
          isEditable && (
            <Button
              label="Add song"
              icon="plus"
              variant="text"
              onPress={() =>
                navigation.navigate('AddSongs', { serviceId: service.id })
              }
            />
          )
        }
      />
    </Content>
  );
}

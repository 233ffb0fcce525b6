import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import type { RsvpStatus, Service } from '../../../model/types';
import { getRsvpId } from '../../../services/sync/mutations';
import {
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../../../store/hooks';
import { selectOwnReply } from '../../../store/schedule/selectors';
import { replyToService } from '../../../store/services/thunks';
import { Body, Card, Row } from '../../../theme';
import { SyncMark } from '../../common/SyncMark';

const CHOICES = [
  { status: 'accepted', label: "I'm in", minWidth: 0 },
  // minWidth keeps the label and its check mark on one line on a small phone.
  { status: 'declined', label: "Can't make it", minWidth: 152 },
] as const;

/** Renders nothing unless the user is asked to reply to `service`. */
export function ReplyCard({
  service,
}: {
  service: Service;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const reply = useAppSelector(state => selectOwnReply(state, service));
  const replying = useAsyncAction((status: RsvpStatus) =>
    dispatch(replyToService(service.id, status)),
  );

  if (!reply) {
    return null;
  }
  return (
    <Card $gap={10}>
      <Row $spread $wrap>
        <Body $font="semiBold">Can you make it?</Body>
        <SyncMark recordId={getRsvpId(service.id)} />
      </Row>
      <Row role="radiogroup" aria-label="Your reply">
        {CHOICES.map(({ status, label, minWidth }) => (
          <Button
            key={status}
            role="radio"
            aria-checked={status === reply}
            label={label}
            icon={status === reply ? 'check' : undefined}
            variant={status === reply ? 'outlined' : 'neutral'}
            fill
            style={{ minWidth }}
            onPress={() => status !== reply && replying.run(status)}
          />
        ))}
      </Row>
      <ErrorText message={replying.error?.message} />
    </Card>
  );
}

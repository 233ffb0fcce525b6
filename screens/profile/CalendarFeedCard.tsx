import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { useShowToast } from '../../components/toast/ToastProvider';
import { useDevice } from '../../contexts';
import { useAsyncAction } from '../../store/hooks';
import { Body, Caption, Card, metrics, Row, Secondary } from '../../theme';
import { ConfirmActionSheet } from '../common/ConfirmActionSheet';
import { useShareText } from '../common/useShareText';
import { useCalendarFeed } from './useCalendarFeed';

const AddressBox = styled.View`
  padding: 10px 12px;
  border-radius: ${metrics.controlRadius}px;
  background-color: ${({ theme }) => theme.colors.accentBackground};
`;

type FeedAddressProps = { url: string; onRevoke: () => Promise<void> };

function FeedAddress({ url, onRevoke }: FeedAddressProps): ReactElement {
  const { links } = useDevice();
  const shareText = useShareText();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function subscribeToFeed(): void {
    // A calendar app subscribes to a webcal address, but imports an https one only once.
    links.openUrl(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast({
        message:
          "No app here can subscribe. Share the link, then add it by address on your calendar's website.",
        isError: true,
      }),
    );
  }

  return (
    <>
      <AddressBox>
        <Caption $font="mono" $color="accentText" numberOfLines={1}>
          {url}
        </Caption>
      </AddressBox>
      <Secondary>Anyone with this link can see your schedule.</Secondary>
      <Button
        label="Add to calendar"
        icon="calendar-plus"
        variant="filled"
        onPress={subscribeToFeed}
      />
      <Row>
        <Button
          label="Share link"
          variant="neutral"
          fill
          onPress={() => shareText(url)}
        />
        <Button
          label="Turn off"
          variant="destructive"
          fill
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <ConfirmActionSheet
          title="Turn off this link?"
          message="Calendars that use it stop updating. You can make a new link afterwards."
          confirmLabel="Turn off link"
          isDestructive
          onConfirm={onRevoke}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function CalendarFeedCard(): ReactElement {
  const { url, loading, createFeed, revokeFeed } = useCalendarFeed();
  const creation = useAsyncAction(createFeed);
  return (
    <Card $gap={10}>
      <Row>
        <Icon name="calendar-sync-outline" color="accentText" />
        <Body $font="semiBold">Your services in your calendar</Body>
      </Row>
      <Secondary>
        A private link that stays up to date with the services you're in, your
        roles and each setlist.
      </Secondary>
      {url === undefined && !loading.error && (
        <Skeleton label="Loading calendar link" rowCount={1} />
      )}
      <ErrorText message={(loading.error ?? creation.error)?.message} />
      {loading.error && (
        <Button label="Try again" onPress={() => loading.run()} />
      )}
      {url === null && (
        <Button
          label="Make my link"
          variant="filled"
          isBusy={creation.isPending}
          onPress={() => creation.run()}
        />
      )}
      {url && <FeedAddress url={url} onRevoke={revokeFeed} />}
    </Card>
  );
}

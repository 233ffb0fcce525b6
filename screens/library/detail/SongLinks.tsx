import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { useDevice } from '../../../contexts';
import type { SongSummary } from '../../../model/types';
import { Row } from '../../../theme';

type LinkButtonProps = { label: string; icon: IconName; url: string };

function LinkButton({ label, icon, url }: LinkButtonProps): ReactElement {
  const { links } = useDevice();
  const showToast = useShowToast();

  function openLink(): void {
    links
      .openUrl(url)
      .catch(() =>
        showToast({ message: `Couldn't open ${label}.`, isError: true }),
      );
  }

  return (
    <Button
      label={label}
      icon={icon}
      variant="neutral"
      fill
      onPress={openLink}
    />
  );
}

export function SongLinks({
  song: { youtubeUrl, spotifyUrl },
}: {
  song: SongSummary;
}): ReactElement | null {
  if (!youtubeUrl && !spotifyUrl) {
    return null;
  }
  return (
    <Row>
      {youtubeUrl ? (
        <LinkButton label="YouTube" icon="youtube" url={youtubeUrl} />
      ) : null}
      {spotifyUrl ? (
        <LinkButton label="Spotify" icon="spotify" url={spotifyUrl} />
      ) : null}
    </Row>
  );
}

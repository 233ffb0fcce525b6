import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useShowToast } from '../../../components/toast/ToastProvider';
import { getImportedFields } from '../../../model/songImport';
import { Column, metrics, Row, Secondary } from '../../../theme';
import type { Paste } from './usePasteOffer';
import type { SongForm } from './useSongForm';

const Container = styled(Row)`
  padding-left: 12px;
  border-radius: ${metrics.controlRadius}px;
  background-color: ${({ theme }) => theme.colors.accentBackground};
`;

type Props = { paste: Paste; form: SongForm; onDismiss: () => void };

export function PasteOffer({
  paste: { pastedText, song },
  form,
  onDismiss,
}: Props): ReactElement {
  const showToast = useShowToast();

  function convertPaste(): void {
    const { draft, dispatchDraft } = form;
    // An empty key keeps following the chords, and stays marked as a guess.
    const originalKey = song.isKeyGuessed ? '' : song.originalKey;
    dispatchDraft({
      type: 'convertPaste',
      pastedText,
      fields: { ...getImportedFields(song), originalKey },
    });
    onDismiss();
    showToast({
      message: ['Converted.', ...song.warnings].join(' '),
      action: {
        label: 'Undo',
        onPress: () => dispatchDraft({ type: 'replace', draft }),
      },
    });
  }

  return (
    <Container $gap={4} aria-live="polite">
      <Column $fill>
        <Secondary $color="text">Put the chords in brackets?</Secondary>
      </Column>
      <Button label="Convert" variant="text" onPress={convertPaste} />
      <IconButton
        icon="close"
        label="Keep as pasted"
        color="textSecondary"
        onPress={onDismiss}
      />
    </Container>
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { ErrorText } from '../../../components/ErrorText';
import { ScrollContent } from '../../../components/ScrollContent';
import { SelectField } from '../../../components/SelectField';
import { TextField } from '../../../components/TextField';
import type { SongTextField } from '../../../store/drafts/songDraft';
import { useAppSelector } from '../../../store/hooks';
import { selectHasSongTitle } from '../../../store/library/selectors';
import {
  Column,
  COMPACT_FONT_SCALE,
  metrics,
  Row,
  Secondary,
} from '../../../theme';
import { getKeyOptions, getTimeSignatureOptions } from './pickerOptions';
import { TagField } from './TagField';
import type { SongForm } from './useSongForm';

const LINK_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Keeps the three inputs level when one label wraps. */
const MusicRow = styled(Row)`
  align-items: flex-end;
`;

const Notices = styled(Secondary)`
  padding: 10px 12px;
  border-radius: ${metrics.controlRadius}px;
  background-color: ${({ theme }) => theme.colors.warningBackground};
`;

type Props = { form: SongForm; isNewSong: boolean; notices: string[] };

export function DetailsTab({ form, isNewSong, notices }: Props): ReactElement {
  const { draft, errors, originalKey } = form;
  const isStacked = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  const MusicFields = isStacked ? Column : MusicRow;
  const isDuplicate = useAppSelector(
    state => isNewSong && selectHasSongTitle(state, draft.title),
  );

  function getInputProps(
    field: SongTextField,
  ): Partial<ComponentProps<typeof TextField>> {
    return {
      value: draft[field],
      error: errors[field],
      onChangeText: text => form.setText(field, text),
      onBlur: () => draft[field] !== '' && form.revealError(field),
    };
  }

  return (
    <ScrollContent gap={14}>
      {notices.length > 0 && (
        <Notices $color="warning">{notices.join('\n')}</Notices>
      )}
      <TextField
        label="Title"
        hint={
          isDuplicate
            ? 'A song with this title is already in the library.'
            : undefined
        }
        autoCapitalize="words"
        {...getInputProps('title')}
      />
      <TextField
        label="Author"
        autoCapitalize="words"
        {...getInputProps('author')}
      />
      <Column $gap={6}>
        <MusicFields $gap={8}>
          <SelectField
            label="Original key"
            options={getKeyOptions(originalKey)}
            value={originalKey}
            isInvalid={Boolean(errors.originalKey)}
            onChange={key => form.setText('originalKey', key)}
            fill={!isStacked}
          />
          <TextField
            label="Tempo (BPM)"
            inputMode="numeric"
            maxLength={3}
            {...getInputProps('bpm')}
            error={undefined}
            isInvalid={Boolean(errors.bpm)}
            fill={!isStacked}
          />
          <SelectField
            label="Time"
            options={getTimeSignatureOptions(draft.timeSig)}
            value={draft.timeSig}
            isInvalid={Boolean(errors.timeSig)}
            onChange={timeSig => form.setText('timeSig', timeSig)}
            fill={!isStacked}
          />
        </MusicFields>
        {originalKey !== draft.originalKey && (
          <Secondary>The key is a guess from the chords.</Secondary>
        )}
        <ErrorText message={errors.originalKey} />
        <ErrorText message={errors.bpm} />
        <ErrorText message={errors.timeSig} />
      </Column>
      <TagField
        draft={draft}
        dispatchDraft={form.dispatchDraft}
        error={errors.tags}
      />
      <TextField
        label="YouTube link"
        placeholder="https://youtu.be/…"
        {...LINK_INPUT_PROPS}
        {...getInputProps('youtubeUrl')}
      />
      <TextField
        label="Spotify link"
        placeholder="https://open.spotify.com/…"
        {...LINK_INPUT_PROPS}
        {...getInputProps('spotifyUrl')}
      />
      <TextField label="Copyright" {...getInputProps('copyright')} />
      <TextField
        label="CCLI song number"
        inputMode="numeric"
        {...getInputProps('ccliNumber')}
      />
    </ScrollContent>
  );
}

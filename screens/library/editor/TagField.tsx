import { useState, type Dispatch, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Field, FieldFrame } from '../../../components/Field';
import { BareInput } from '../../../components/TextField';
import { hasTag } from '../../../model/songFilters';
import type {
  SongDraft,
  SongDraftAction,
} from '../../../store/drafts/songDraft';
import { useAppSelector } from '../../../store/hooks';
import { selectSongTags } from '../../../store/library/selectors';
import { Row } from '../../../theme';

const MAX_SUGGESTION_COUNT = 8;

const Tags = styled(Row)`
  padding: 4px 0;
`;

const TagInput = styled(BareInput)`
  min-width: 72px;
  min-height: 36px;
  padding: 0;
`;

type Props = {
  draft: SongDraft;
  dispatchDraft: Dispatch<SongDraftAction>;
  error?: string;
};

export function TagField({ draft, dispatchDraft, error }: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const suggestions = useAppSelector(selectSongTags)
    .filter(
      tag =>
        tag.toLowerCase().startsWith(draft.tagInput.toLowerCase()) &&
        !hasTag(draft.tags, tag),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  const addTag = (tag: string): void => dispatchDraft({ type: 'addTag', tag });

  return (
    <Field label="Tags" error={error}>
      <FieldFrame $isFocused={isFocused} $hasError={Boolean(error)}>
        <Tags $fill $wrap>
          {draft.tags.map(tag => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Remove tag ${tag}`}
              trailingIcon="close"
              onPress={() => dispatchDraft({ type: 'removeTag', tag })}
            />
          ))}
          <TagInput
            aria-label="Tags"
            placeholder="Add"
            autoCapitalize="words"
            returnKeyType="done"
            submitBehavior="submit"
            value={draft.tagInput}
            onChangeText={text => dispatchDraft({ type: 'setTagInput', text })}
            onSubmitEditing={() => addTag(draft.tagInput)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </Tags>
      </FieldFrame>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(tag => (
            <Chip
              key={tag}
              label={`+ ${tag}`}
              aria-label={`Add tag ${tag}`}
              color="textSecondary"
              onPress={() => addTag(tag)}
            />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}

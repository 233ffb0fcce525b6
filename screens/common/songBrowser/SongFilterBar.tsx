import { memo, type ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { OptionPicker } from '../../../components/OptionPicker';
import { hasTag, type SongFilters } from '../../../model/songFilters';
import { useAppSelector } from '../../../store/hooks';
import {
  selectOriginalKeys,
  selectSongTags,
} from '../../../store/library/selectors';

/** Rarer tags are found through search. */
const MAX_TAG_CHIP_COUNT = 30;

type Props = { filters: SongFilters; onChange: (filters: SongFilters) => void };

export const SongFilterBar = memo(function SongFilterBarContent({
  filters,
  onChange,
}: Props): ReactElement {
  const tags = useAppSelector(selectSongTags).slice(0, MAX_TAG_CHIP_COUNT);
  const keys = useAppSelector(selectOriginalKeys);
  // A selected tag keeps its chip after its last song loses it, so that it can be cleared.
  const unlistedTags = filters.tags.filter(tag => !hasTag(tags, tag));

  function toggleTag(tag: string): void {
    onChange({
      ...filters,
      tags: hasTag(filters.tags, tag)
        ? filters.tags.filter(other => !hasTag([other], tag))
        : [...filters.tags, tag],
    });
  }

  return (
    <ChipRow>
      <OptionPicker
        label="Filter by key"
        options={[
          { value: '', label: 'Any key' },
          ...keys.map(key => ({ value: key, label: key })),
        ]}
        value={filters.originalKey}
        onChange={originalKey => onChange({ ...filters, originalKey })}
      >
        <Chip
          label={filters.originalKey ? `Key ${filters.originalKey}` : 'Any key'}
          isSelected={filters.originalKey !== ''}
          trailingIcon="menu-down"
        />
      </OptionPicker>
      {[...unlistedTags, ...tags].map(tag => (
        <Chip
          key={tag}
          label={tag}
          isSelected={hasTag(filters.tags, tag)}
          onPress={() => toggleTag(tag)}
        />
      ))}
    </ChipRow>
  );
});

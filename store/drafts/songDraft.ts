import { hasTag } from '../../model/songFilters';
import type { SongFields } from '../../model/types';
import { inferKey, parseChart } from '../../music';

const TEXT_FIELDS = [
  'title',
  'author',
  'originalKey',
  'bpm',
  'timeSig',
  'youtubeUrl',
  'spotifyUrl',
  'copyright',
  'ccliNumber',
  'chartText',
] as const;

export type SongTextField = (typeof TEXT_FIELDS)[number];

/** A song as typed: each text field is a string, valid or not. */
export type SongDraft = Record<SongTextField, string> &
  Pick<SongFields, 'tags' | 'chartType' | 'pdfFileKey'> & {
    /** Version of the song that the editor opened; 0 for a new song. */
    version: number;
    /** Text in the tag input that is not in `tags` yet. */
    tagInput: string;
  };

export type SongDraftAction =
  | { type: 'setText'; field: SongTextField; text: string }
  | { type: 'setTagInput'; text: string }
  | { type: 'addTag'; tag: string }
  | { type: 'removeTag'; tag: string }
  | { type: 'convertPaste'; pastedText: string; fields: SongFields }
  | { type: 'replace'; draft: SongDraft };

export function createSongDraft(
  fields: SongFields,
  version: number,
): SongDraft {
  const texts = Object.fromEntries(
    TEXT_FIELDS.map(field => [field, String(fields[field] ?? '')]),
  ) as Record<SongTextField, string>;
  const { tags, chartType, pdfFileKey } = fields;
  return { ...texts, tags, chartType, pdfFileKey, version, tagInput: '' };
}

/** Skips a blank `text` and one that differs from a present tag only by case. */
function appendTag(tags: string[], text: string): string[] {
  const tag = text.trim();
  return tag === '' || hasTag(tags, tag) ? tags : [...tags, tag];
}

/** Replaces `pastedText` with the chart of `fields`, whose other values fill the draft's empty fields. */
function convertPaste(
  draft: SongDraft,
  pastedText: string,
  fields: SongFields,
): SongDraft {
  const pastedDraft = createSongDraft(fields, draft.version);
  const texts = Object.fromEntries(
    TEXT_FIELDS.map(field => [field, draft[field] || pastedDraft[field]]),
  );
  return {
    ...draft,
    ...texts,
    tags: fields.tags.reduce(appendTag, draft.tags),
    // A replacer function keeps "$" in the lyrics literal.
    chartText: draft.chartText.replace(pastedText, () => pastedDraft.chartText),
  };
}

export function songDraftReducer(
  draft: SongDraft,
  action: SongDraftAction,
): SongDraft {
  switch (action.type) {
    case 'setText':
      return { ...draft, [action.field]: action.text };
    case 'setTagInput': {
      // A comma completes the tag before it.
      const texts = action.text.split(',');
      return {
        ...draft,
        tags: texts.slice(0, -1).reduce(appendTag, draft.tags),
        tagInput: texts[texts.length - 1].trimStart(),
      };
    }
    case 'addTag':
      return {
        ...draft,
        tags: appendTag(draft.tags, action.tag),
        tagInput: '',
      };
    case 'removeTag':
      return { ...draft, tags: draft.tags.filter(tag => tag !== action.tag) };
    case 'convertPaste':
      return convertPaste(draft, action.pastedText, action.fields);
    case 'replace':
      return action.draft;
  }
}

function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Returns the fields to validate and save. A missing key is inferred from the chords. */
export function getDraftFields(draft: SongDraft): SongFields {
  const bpmText = trimToNull(draft.bpm);
  return {
    title: draft.title.trim(),
    author: trimToNull(draft.author),
    originalKey:
      draft.originalKey || (inferKey(parseChart(draft.chartText)) ?? ''),
    bpm: bpmText === null ? null : Number(bpmText),
    timeSig: trimToNull(draft.timeSig),
    tags: appendTag(draft.tags, draft.tagInput),
    youtubeUrl: trimToNull(draft.youtubeUrl),
    spotifyUrl: trimToNull(draft.spotifyUrl),
    copyright: trimToNull(draft.copyright),
    ccliNumber: trimToNull(draft.ccliNumber),
    chartType: draft.chartType,
    chartText: draft.chartType === 'text' ? draft.chartText : null,
    pdfFileKey: draft.pdfFileKey,
  };
}

import { z } from 'zod';
import { findChartProblems, KEY_PATTERN, MAX_BPM, MIN_BPM } from '../music';
import { createTextSchema } from './textValidation';
import type { SongFields } from './types';

/** These rules mirror server/songs/serializers.py, so that a song saved offline is not refused later. */
const SONG_LIMITS = {
  titleLength: 120,
  authorLength: 200,
  tagCount: 20,
  tagLength: 40,
  urlLength: 500,
  copyrightLength: 300,
  ccliNumberLength: 12,
  chartTextLength: 20_000,
} as const;

export type SongErrors = Partial<Record<keyof SongFields, string>>;

const TIME_SIGNATURE_PATTERN = /^[1-9][0-9]?\/(1|2|4|8|16|32)$/;
const YOUTUBE_HOSTS = [
  'youtube.com',
  'www.youtube.com',
  'm.youtube.com',
  'music.youtube.com',
  'youtu.be',
];
const SPOTIFY_HOSTS = ['open.spotify.com'];
const BPM_MESSAGE = `Use a tempo from ${MIN_BPM} to ${MAX_BPM}.`;

/** Includes any user name or port in the result, so neither passes for a bare host. */
function getAuthority(url: string): string {
  return /^https:\/\/([^/?#]+)\S*$/i.exec(url)?.[1].toLowerCase() ?? '';
}

function createLinkSchema(hosts: string[], hostMessage: string): z.ZodType {
  return createTextSchema(SONG_LIMITS.urlLength)
    .regex(/^https:\/\//i, 'Start the link with https://')
    .refine(url => hosts.includes(getAuthority(url)), hostMessage)
    .nullable();
}

const chartTextSchema = z
  .string()
  .max(SONG_LIMITS.chartTextLength, 'A chart can have up to 20,000 characters.')
  .superRefine((chartText, context) => {
    for (const { message } of findChartProblems(chartText)) {
      context.addIssue(message);
    }
  });

const songSchema = z.object({
  title: createTextSchema(SONG_LIMITS.titleLength).min(1, 'Enter a title.'),
  author: createTextSchema(SONG_LIMITS.authorLength).nullable(),
  originalKey: z.string().regex(KEY_PATTERN, 'Choose the key of the chords.'),
  bpm: z
    .int(BPM_MESSAGE)
    .min(MIN_BPM, BPM_MESSAGE)
    .max(MAX_BPM, BPM_MESSAGE)
    .nullable(),
  timeSig: z
    .string()
    .regex(TIME_SIGNATURE_PATTERN, 'Choose a time signature, like 4/4.')
    .nullable(),
  tags: z
    .array(createTextSchema(SONG_LIMITS.tagLength))
    .max(SONG_LIMITS.tagCount, `Use ${SONG_LIMITS.tagCount} tags or fewer.`),
  youtubeUrl: createLinkSchema(
    YOUTUBE_HOSTS,
    'Use a youtube.com or youtu.be link.',
  ),
  spotifyUrl: createLinkSchema(SPOTIFY_HOSTS, 'Use an open.spotify.com link.'),
  copyright: createTextSchema(SONG_LIMITS.copyrightLength).nullable(),
  ccliNumber: createTextSchema(SONG_LIMITS.ccliNumberLength)
    .regex(/^\d+$/, 'A CCLI number has only digits.')
    .nullable(),
  chartText: chartTextSchema.nullable(),
});

/** Returns the first error message of each invalid field; an empty object means valid. */
export function validateSong(fields: SongFields): SongErrors {
  const errors: SongErrors = {};
  for (const issue of songSchema.safeParse(fields).error?.issues ?? []) {
    errors[issue.path[0] as keyof SongFields] ??= issue.message;
  }
  return errors;
}

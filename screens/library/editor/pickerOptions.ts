import type { Option } from '../../../components/SegmentedControl';
import { listKeys } from '../../../music';

const TIME_SIGNATURES = [
  '4/4',
  '3/4',
  '6/8',
  '2/4',
  '2/2',
  '3/2',
  '5/4',
  '6/4',
  '7/8',
  '9/8',
  '12/8',
];

/** Both spellings of each black key, since the key must match the chords as written. */
const KEYS = (['major', 'minor'] as const).flatMap(mode => {
  const flatKeys = listKeys(mode, 'flat');
  return listKeys(mode, 'sharp').flatMap((key, index) => [
    key,
    flatKeys[index],
  ]);
});

/** Includes `selectedValue` even when it is not among `values`, as in an imported song. */
function createOptions(
  values: string[],
  selectedValue: string,
): Option<string>[] {
  return [...new Set([...values, selectedValue])].map(value => ({
    value,
    label: value || '–',
  }));
}

export function getKeyOptions(selectedKey: string): Option<string>[] {
  return createOptions(selectedKey ? KEYS : ['', ...KEYS], selectedKey);
}

export function getTimeSignatureOptions(
  selectedValue: string,
): Option<string>[] {
  return createOptions(['', ...TIME_SIGNATURES], selectedValue);
}

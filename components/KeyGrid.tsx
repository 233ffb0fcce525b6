import type { ReactElement } from 'react';
import { getKeyMode, isSameKey, listKeys, type AccidentalPref } from '../music';
import { TileGrid } from './TileGrid';

/** A word under one key, such as "original". The first caption that matches a key is shown. */
export type KeyCaption = { key: string; caption: string };

type Props = {
  value: string;
  accidentalPref: AccidentalPref;
  captions?: KeyCaption[];
  onChange: (key: string) => void;
};

/** The 12 keys of the mode of `value`, each one tap away. */
export function KeyGrid({
  value,
  accidentalPref,
  captions = [],
  onChange,
}: Props): ReactElement {
  const tiles = listKeys(getKeyMode(value), accidentalPref).map(key => {
    const caption = captions.find(entry => isSameKey(entry.key, key))?.caption;
    return {
      title: key,
      caption,
      label: caption ? `${key}, ${caption}` : key,
      isSelected: isSameKey(key, value),
      onPress: () => onChange(key),
    };
  });
  return <TileGrid label="Key" tiles={tiles} />;
}

import type { SetlistItem, Song } from '../../model/types';
import { buildSetlistItem } from './factories';
import { TestTeam } from './TestTeam';

/** A published service: "Dawn" (written in G) in E, then "Dusk" in C. */
export function createSetlist(
  firstItemFields: Partial<SetlistItem> = {},
  firstSongFields: Partial<Song> = {},
  team = new TestTeam(),
) {
  const dawn = team.addSong({ title: 'Dawn', ...firstSongFields });
  const dusk = team.addSong({
    title: 'Dusk',
    originalKey: 'C',
    chartText: '[C]Evening [F]song',
  });
  const items = [
    buildSetlistItem(dawn, { key: 'E', ...firstItemFields }),
    buildSetlistItem(dusk),
  ];
  return { team, dawn, dusk, items, service: team.addService({ items }) };
}

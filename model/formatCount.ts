/** Formats `count` with a regular English `noun`: "1 song", "2 songs". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

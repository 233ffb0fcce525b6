const ABBREVIATIONS = new Map([
  ['verse', 'V'],
  ['chorus', 'Ch'],
  ['prechorus', 'Pre'],
  ['postchorus', 'Post'],
  ['refrain', 'Ref'],
  ['bridge', 'Br'],
  ['intro', 'In'],
  ['interlude', 'Int'],
  ['instrumental', 'Inst'],
  ['turnaround', 'Turn'],
  ['outro', 'Out'],
  ['ending', 'End'],
]);

const MAX_UNABBREVIATED_LENGTH = 5;

/** The label for the section bar: `Verse 1` is `V1`, `Final Chorus` is `FC`. */
export function abbreviateLabel(label: string): string {
  // A remark in parentheses or after a colon is left out.
  const title = /[^():]+/.exec(label)?.[0] ?? label;
  const numberIndex = title.search(/\d/);
  const name = (
    numberIndex === -1 ? title : title.slice(0, numberIndex)
  ).trim();
  const number = /\d+[a-z]?/i.exec(title)?.[0] ?? '';
  const abbreviation =
    ABBREVIATIONS.get(name.toLowerCase().replace(/[- ]/g, '')) ??
    abbreviateName(name);
  return abbreviation + number || label;
}

function abbreviateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_UNABBREVIATED_LENGTH) {
    return name;
  }
  const words = name.split(/ +/, 3);
  return words.length === 1
    ? characters.slice(0, 3).join('')
    : words.map(([initial]) => initial.toUpperCase()).join('');
}

import { sortByText } from '../../model/text';

it('sorts without regard to case, diacritics or leading punctuation', () => {
  const titles = ['Zion', '’Tis So Sweet', 'Évangile', 'amazing', 'Faith'];

  expect(sortByText(titles, title => title)).toEqual([
    'amazing',
    'Évangile',
    'Faith',
    '’Tis So Sweet',
    'Zion',
  ]);
});

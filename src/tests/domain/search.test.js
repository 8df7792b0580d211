import { searchKey, searchSpellings, suggestSubjects } from '@/domain/observation/subject';

const finds = (typed, subject) => searchSpellings(subject).includes(searchKey(typed));

test.each([
  ['Black-headed Gull', ['black headed', 'Black-Headed gull', 'blackheaded']],
  ['Mäusebussard', ['maeusebussard', 'mausebussard', 'MÄUSEBUSSARD', 'ma\u0308use']],
  ['Mönchsgrasmücke', ['moenchsgrasmuecke', 'grasmucke']],
  ['Cetti’s Warbler', ['cettis', "cetti's warbler"]],
  ['Blauelster', ['elster', 'blaue']],
  ['Sea Eagle', ['eagle', 'sea-eagle']],
  ['Blackcap', ['black cap']],
  ['Havørn', ['havorn', 'havoern']],
])('%s is found at every letter typed', (subject, searches) => {
  for (const search of searches) {
    const steps = [...search].map((_, index) => search.slice(0, index + 1));
    expect(steps.filter((typed) => !finds(typed, subject))).toEqual([]);
    expect(suggestSubjects([subject, 'Zilpzalp'], search)).toEqual([subject]);
  }
});

test.each([
  ['eule', 'Gull'],
  ['blut', 'Blue Tit'],
  ['bussardmaeuse', 'Mäusebussard'],
])('%s does not find %s', (typed, subject) => {
  expect(finds(typed, subject)).toBe(false);
});

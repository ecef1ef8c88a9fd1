// The library is spelt as in Britain, and so is the Douay, except that it has "baptize".
const RULES: [RegExp, string][] = [
  [
    /(savi|neighb|hon|^lab|col|fav|splend|ferv|harb|arm|succ|behavi|val)or(?=(s|ed|ing|ers?|able|ites?)?$)/,
    '$1our',
  ],
  [/^(travel|counsel|jewel|quarrel|marvel)(?=[eio])/, '$1l'],
  [/^(cent|mit|scept|sepulch|theat)er(?=s?$)/, '$1re'],
  [/^(defen|offen|licen)se(?=s?$)/, '$1ce'],
  [/^(p|an|arch|leuk|h)e(?=diatr|sthe|olog|mia|morrh)/, '$1ae'],
  [/(\w{4})iz(?=(e[sd]?|ing|ations?)$)/, '$1is'],
  [/(\w{4})is(?=(e[sd]?|ing|ations?)$)/, '$1iz'],
];

/** A folded word as it is spelt across the Atlantic, if that differs: "travelers", "miter". */
export const otherSpellings = (word: string): string[] =>
  RULES.map(([pattern, spelling]) => word.replace(pattern, spelling)).filter(
    (other) => other !== word,
  );

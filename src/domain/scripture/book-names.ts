import { BOOKS, type Book } from './books';

/** Names and short forms that are neither in `BOOKS` nor the start of just one name there. */
const OTHER_NAMES: Record<string, string> = {
  genesis: 'gn',
  leviticus: 'lv',
  numbers: 'nm',
  deuteronomy: 'dt',
  judges: 'jgs jdg jdgs jg',
  ruth: 'rt',
  '1-samuel': '1sm',
  '2-samuel': '2sm',
  '1-kings': '1kg 3kgs',
  '2-kings': '2kg 4kgs',
  tobit: 'tb',
  judith: 'jth jdth',
  '1-maccabees': '1mc',
  '2-maccabees': '2mc',
  job: 'jb',
  psalms: 'pss psm',
  proverbs: 'prv',
  ecclesiastes: 'ec ecc eccles qoh qoheleth',
  'song-of-songs': 'sg sos songofsolomon canticles',
  wisdom: 'ws wisdomofsolomon',
  sirach: 'ecclus bensira',
  ezekiel: 'ez ezk',
  joel: 'jl',
  habakkuk: 'hb',
  haggai: 'hg',
  matthew: 'mt',
  mark: 'mk mrk',
  luke: 'lk',
  john: 'jn jhn',
  acts: 'actsoftheapostles',
  romans: 'rm',
  philippians: 'php',
  '1-timothy': '1tm',
  '2-timothy': '2tm',
  philemon: 'phm',
  james: 'jm',
  '1-peter': '1pt',
  '2-peter': '2pt',
  revelation: 'rv revelations',
};

const ORDINALS = [/^(i|first|1st) /, /^(ii|second|2nd) /, /^(iii|third|3rd) /, /^(iv|fourth|4th) /];

/** "I Cor." becomes "1cor". */
function simplify(name: string): string {
  const words = name
    .toLowerCase()
    .replace(/[.\s]+/g, ' ')
    .replace(/\b(st|saint) /, '')
    .trim();
  return ORDINALS.reduce(
    (text, ordinal, index) => text.replace(ordinal, String(index + 1)),
    words,
  ).replace(/ /g, '');
}

let spellings: { book: Book; names: string[] }[] | undefined;

/** "1 Kings" is always the modern book. A name that could mean two books ("Jo") finds neither. */
export function bookByName(name: string): Book | undefined {
  spellings ??= BOOKS.map((book) => {
    const douayNameIsTaken = BOOKS.some((other) => other.name === book.douayName);
    const names = [book.name, book.abbreviation, ...(douayNameIsTaken ? [] : [book.douayName])];
    return { book, names: names.map(simplify).concat(OTHER_NAMES[book.slug]?.split(' ') ?? []) };
  });
  const typed = simplify(name);
  const exact = spellings.find(({ names }) => names.includes(typed));
  if (exact || typed.length < 2) return exact?.book;
  const begun = spellings.filter(({ names }) => names.some((known) => known.startsWith(typed)));
  return begun.length === 1 ? begun[0]?.book : undefined;
}

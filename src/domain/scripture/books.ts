export const SECTIONS = [
  { id: 'pentateuch', title: 'Pentateuch' },
  { id: 'historical', title: 'Historical Books' },
  { id: 'wisdom', title: 'Wisdom Books' },
  { id: 'prophets', title: 'Prophets' },
  { id: 'gospels', title: 'Gospels and Acts' },
  { id: 'letters', title: 'Letters and Revelation' },
] as const;

export type SectionId = (typeof SECTIONS)[number]['id'];

export interface Book {
  /** 1-73, in today's Catholic order. */
  id: number;
  slug: string;
  name: string;
  douayName: string;
  /** At most five characters. */
  abbreviation: string;
  section: SectionId;
  /** As the reader has them: Joel has three and Malachi four. */
  chapterCount: number;
}

type Row = [
  slug: string,
  name: string,
  abbreviation: string,
  section: SectionId,
  chapterCount: number,
  douayName?: string,
];

const ROWS: readonly Row[] = [
  ['genesis', 'Genesis', 'Gen', 'pentateuch', 50],
  ['exodus', 'Exodus', 'Ex', 'pentateuch', 40],
  ['leviticus', 'Leviticus', 'Lev', 'pentateuch', 27],
  ['numbers', 'Numbers', 'Num', 'pentateuch', 36],
  ['deuteronomy', 'Deuteronomy', 'Deut', 'pentateuch', 34],
  ['joshua', 'Joshua', 'Josh', 'historical', 24, 'Josue'],
  ['judges', 'Judges', 'Judg', 'historical', 21],
  ['ruth', 'Ruth', 'Ruth', 'historical', 4],
  ['1-samuel', '1 Samuel', '1 Sam', 'historical', 31, '1 Kings'],
  ['2-samuel', '2 Samuel', '2 Sam', 'historical', 24, '2 Kings'],
  ['1-kings', '1 Kings', '1 Kgs', 'historical', 22, '3 Kings'],
  ['2-kings', '2 Kings', '2 Kgs', 'historical', 25, '4 Kings'],
  ['1-chronicles', '1 Chronicles', '1 Chr', 'historical', 29, '1 Paralipomenon'],
  ['2-chronicles', '2 Chronicles', '2 Chr', 'historical', 36, '2 Paralipomenon'],
  ['ezra', 'Ezra', 'Ezra', 'historical', 10, '1 Esdras'],
  ['nehemiah', 'Nehemiah', 'Neh', 'historical', 13, '2 Esdras'],
  ['tobit', 'Tobit', 'Tob', 'historical', 14, 'Tobias'],
  ['judith', 'Judith', 'Jdt', 'historical', 16],
  ['esther', 'Esther', 'Esth', 'historical', 16],
  ['1-maccabees', '1 Maccabees', '1 Mac', 'historical', 16, '1 Machabees'],
  ['2-maccabees', '2 Maccabees', '2 Mac', 'historical', 15, '2 Machabees'],
  ['job', 'Job', 'Job', 'wisdom', 42],
  ['psalms', 'Psalms', 'Ps', 'wisdom', 150],
  ['proverbs', 'Proverbs', 'Prov', 'wisdom', 31],
  ['ecclesiastes', 'Ecclesiastes', 'Eccl', 'wisdom', 12],
  ['song-of-songs', 'Song of Songs', 'Song', 'wisdom', 8, 'Canticle of Canticles'],
  ['wisdom', 'Wisdom', 'Wis', 'wisdom', 19],
  ['sirach', 'Sirach', 'Sir', 'wisdom', 51, 'Ecclesiasticus'],
  ['isaiah', 'Isaiah', 'Isa', 'prophets', 66, 'Isaias'],
  ['jeremiah', 'Jeremiah', 'Jer', 'prophets', 52, 'Jeremias'],
  ['lamentations', 'Lamentations', 'Lam', 'prophets', 5],
  ['baruch', 'Baruch', 'Bar', 'prophets', 6],
  ['ezekiel', 'Ezekiel', 'Ezek', 'prophets', 48, 'Ezechiel'],
  ['daniel', 'Daniel', 'Dan', 'prophets', 14],
  ['hosea', 'Hosea', 'Hos', 'prophets', 14, 'Osee'],
  ['joel', 'Joel', 'Joel', 'prophets', 3],
  ['amos', 'Amos', 'Amos', 'prophets', 9],
  ['obadiah', 'Obadiah', 'Obad', 'prophets', 1, 'Abdias'],
  ['jonah', 'Jonah', 'Jonah', 'prophets', 4, 'Jonas'],
  ['micah', 'Micah', 'Mic', 'prophets', 7, 'Micheas'],
  ['nahum', 'Nahum', 'Nah', 'prophets', 3],
  ['habakkuk', 'Habakkuk', 'Hab', 'prophets', 3, 'Habacuc'],
  ['zephaniah', 'Zephaniah', 'Zeph', 'prophets', 3, 'Sophonias'],
  ['haggai', 'Haggai', 'Hag', 'prophets', 2, 'Aggeus'],
  ['zechariah', 'Zechariah', 'Zech', 'prophets', 14, 'Zacharias'],
  ['malachi', 'Malachi', 'Mal', 'prophets', 4, 'Malachias'],
  ['matthew', 'Matthew', 'Matt', 'gospels', 28],
  ['mark', 'Mark', 'Mark', 'gospels', 16],
  ['luke', 'Luke', 'Luke', 'gospels', 24],
  ['john', 'John', 'John', 'gospels', 21],
  ['acts', 'Acts', 'Acts', 'gospels', 28],
  ['romans', 'Romans', 'Rom', 'letters', 16],
  ['1-corinthians', '1 Corinthians', '1 Cor', 'letters', 16],
  ['2-corinthians', '2 Corinthians', '2 Cor', 'letters', 13],
  ['galatians', 'Galatians', 'Gal', 'letters', 6],
  ['ephesians', 'Ephesians', 'Eph', 'letters', 6],
  ['philippians', 'Philippians', 'Phil', 'letters', 4],
  ['colossians', 'Colossians', 'Col', 'letters', 4],
  ['1-thessalonians', '1 Thessalonians', '1 Th', 'letters', 5],
  ['2-thessalonians', '2 Thessalonians', '2 Th', 'letters', 3],
  ['1-timothy', '1 Timothy', '1 Tim', 'letters', 6],
  ['2-timothy', '2 Timothy', '2 Tim', 'letters', 4],
  ['titus', 'Titus', 'Titus', 'letters', 3],
  ['philemon', 'Philemon', 'Phlm', 'letters', 1],
  ['hebrews', 'Hebrews', 'Heb', 'letters', 13],
  ['james', 'James', 'Jas', 'letters', 5],
  ['1-peter', '1 Peter', '1 Pet', 'letters', 5],
  ['2-peter', '2 Peter', '2 Pet', 'letters', 3],
  ['1-john', '1 John', '1 Jn', 'letters', 5],
  ['2-john', '2 John', '2 Jn', 'letters', 1],
  ['3-john', '3 John', '3 Jn', 'letters', 1],
  ['jude', 'Jude', 'Jude', 'letters', 1],
  ['revelation', 'Revelation', 'Rev', 'letters', 22, 'Apocalypse'],
];

export const BOOKS: readonly Book[] = ROWS.map(
  ([slug, name, abbreviation, section, chapterCount, douayName = name], index) => ({
    id: index + 1,
    slug,
    name,
    douayName,
    abbreviation,
    section,
    chapterCount,
  }),
);

/** Ids come from the app's own data, so an unknown one is a fault. */
export function bookById(id: number): Book {
  const book = BOOKS[id - 1];
  if (!book) throw new RangeError(`The Bible has no book ${id}.`);
  return book;
}

/** Slugs come from addresses, so an unknown one is to be expected. */
export const bookBySlug = (slug: string): Book | undefined =>
  BOOKS.find((book) => book.slug === slug);

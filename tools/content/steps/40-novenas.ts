import { loadCollection } from '../authored/collection';
import { feastColumns, isMonthDay } from '../authored/fields';
import { alphabetically } from '../authored/words';
import { collection } from '../collections/novenas';
import { insertRows } from '../insert-rows';
import { createSearchIndex } from '../search-index';
import type { ContentStep } from '../step';

const TABLES = `
  CREATE TABLE novenas (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    "group" TEXT NOT NULL,
    needs TEXT NOT NULL,
    saintId TEXT,
    feastMonth INTEGER,
    feastDay INTEGER,
    feastCelebrationId TEXT,
    introduction TEXT NOT NULL,
    prayer TEXT NOT NULL,
    prayerSource TEXT NOT NULL
  ) STRICT;
  CREATE TABLE novenaDays (
    novenaId TEXT NOT NULL,
    number INTEGER NOT NULL,
    theme TEXT NOT NULL,
    citation TEXT NOT NULL,
    meditation TEXT NOT NULL,
    prayer TEXT NOT NULL,
    PRIMARY KEY (novenaId, number)
  ) STRICT;
`;

/** People ask for these novenas by their feast, which their titles do not name. */
const FEAST_NAMES: Partial<Record<string, string>> = {
  pentecost_sunday: 'Pentecost',
  most_holy_body_and_blood_of_christ: 'Corpus Christi',
  '11-02': 'All Souls',
};

const fixedOrMovable = (feast: string | undefined) =>
  feast !== undefined && isMonthDay(feast)
    ? { ...feastColumns(feast), feastCelebrationId: null }
    : { feastMonth: null, feastDay: null, feastCelebrationId: feast ?? null };

/** "Novena to the Holy Spirit" stands under H, beside "Novena of the Holy Cross". */
const subjectOf = ({ title }: { title: string }) =>
  title.replace(/^Novena (to|for|of|in) (the |an? )?/, '');

export const step: ContentStep = {
  name: 'Novenas',
  async run(build) {
    const { sqlite } = build;
    const novenas = alphabetically(await loadCollection(build, collection), subjectOf);
    sqlite.exec(TABLES);
    insertRows(
      sqlite,
      'novenas',
      novenas.map(({ saint, feast, days, ...novena }) => ({
        ...novena,
        ...fixedOrMovable(feast),
        saintId: saint ?? null,
        needs: JSON.stringify(novena.needs),
      })),
    );
    insertRows(
      sqlite,
      'novenaDays',
      novenas.flatMap(({ id, days }) =>
        days.map((day, index) => ({ novenaId: id, number: index + 1, ...day })),
      ),
    );
    createSearchIndex(sqlite, 'novenaSearch', novenas, {
      title: ({ title, feast = '' }) => `${title} ${FEAST_NAMES[feast] ?? ''}`,
      // So that "novena for cancer" finds one whose title has no "for".
      needs: ({ needs }) => `For ${needs.join(', ')}`,
    });
  },
};

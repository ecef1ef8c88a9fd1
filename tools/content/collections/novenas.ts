import * as v from 'valibot';

import { NOVENA_GROUPS } from '../../../src/domain/novenas/novena';
import { SOURCES } from '../../../src/domain/prayer/prayer';
import { isCelebrationId } from '../authored/celebrations';
import { citation } from '../authored/citation';
import type { Collection } from '../authored/collection';
import { distinctList, fields, Id, isMonthDay, oneOf, Text } from '../authored/fields';
import { copyProblems } from '../authored/near-duplicates';
import { clashProblems, problemAt, repeats, type Problem } from '../authored/problems';
import { readEntries, type Entry } from '../authored/read-entries';
import { countWords, foldedPhrase } from '../authored/words';
import { collection as saints } from './saints';

const FEWEST_WORDS = 60;

const DayFields = fields({ theme: Text, citation: citation(), meditation: Text, prayer: Text });

type NovenaDay = v.InferOutput<typeof DayFields>;

const wordsIn = ({ meditation, prayer }: NovenaDay) => countWords(`${meditation} ${prayer}`);

const DaySchema = v.pipe(
  DayFields,
  v.check(
    (day) => wordsIn(day) >= FEWEST_WORDS,
    ({ input }) => `meditation and prayer have ${wordsIn(input)} words, and need ${FEWEST_WORDS}`,
  ),
);

const NovenaSchema = fields({
  id: Id,
  title: Text,
  group: oneOf(NOVENA_GROUPS),
  needs: distinctList(Text),
  saint: v.optional(Id),
  feast: v.optional(
    v.pipe(
      Text,
      v.check(
        (feast) => isMonthDay(feast) || isCelebrationId(feast),
        'must be a date written MM-DD, or a romcal id such as pentecost_sunday',
      ),
    ),
  ),
  introduction: Text,
  prayer: Text,
  prayerSource: oneOf(SOURCES),
  days: v.pipe(v.array(DaySchema, 'must be a list'), v.length(9, 'must have exactly 9 days')),
});

type Novena = v.InferOutput<typeof NovenaSchema>;

const daysOf = ({ file, label, item }: Entry<Novena>): Entry<NovenaDay>[] =>
  item.days.map((day, index) => ({ file, label: `${label} day ${index + 1}`, item: day }));

function saintProblems(novenas: Entry<Novena>[], contentDir: string): Problem[] {
  const { ids } = readEntries(contentDir, saints);
  return novenas
    .filter(({ item }) => item.saint !== undefined && !ids.has(item.saint))
    .map((entry) => problemAt(entry, 'saint', `no saint has the id "${entry.item.saint}"`));
}

export const collection: Collection<Novena> = {
  name: 'novenas',
  layout: 'one-per-file',
  schema: NovenaSchema,
  check(novenas, { contentDir }) {
    const days = novenas.flatMap(daysOf);
    const sameTitles = repeats(novenas, ({ item }) => foldedPhrase(item.title));
    const sameThemes = repeats(days, ({ file, item }) => `${file} ${foldedPhrase(item.theme)}`);
    return [
      ...saintProblems(novenas, contentDir),
      ...clashProblems(sameTitles, 'title', 'is also the title of'),
      ...clashProblems(sameThemes, 'theme', 'is also the theme of'),
      ...copyProblems(days, 'meditation', 'prayer'),
    ];
  },
};

import type * as v from 'valibot';

import { TOPIC_NAMES, type DictionaryTopic } from '../../../src/domain/library/dictionary';
import type { Collection } from '../authored/collection';
import { fields, Id, oneOf, optionalList, prose, Text } from '../authored/fields';
import { copyProblems } from '../authored/near-duplicates';
import { clashProblems, problemAt, repeats, type Problem } from '../authored/problems';
import type { Entry } from '../authored/read-entries';
import { foldedPhrase } from '../authored/words';

const TermSchema = fields({
  id: Id,
  term: Text,
  topic: oneOf(Object.keys(TOPIC_NAMES) as DictionaryTopic[]),
  aliases: optionalList(Text),
  definition: prose(25, 90),
  seeAlso: optionalList(Id),
});

type Term = v.InferOutput<typeof TermSchema>;

const headwordOf = ({ item }: Entry<Term>) => foldedPhrase(item.term);

function linkProblems(entry: Entry<Term>, ids: Set<string>): Problem[] {
  return entry.item.seeAlso.flatMap((id) => {
    if (id === entry.item.id) return problemAt(entry, 'seeAlso', 'links to itself');
    return ids.has(id) ? [] : problemAt(entry, 'seeAlso', `no term has the id "${id}"`);
  });
}

function aliasProblems(terms: Entry<Term>[]): Problem[] {
  const byHeadword = new Map(terms.map((entry) => [headwordOf(entry), entry]));
  return terms.flatMap((entry) =>
    entry.item.aliases.flatMap((alias) => {
      const owner = byHeadword.get(foldedPhrase(alias));
      if (!owner || owner === entry) return [];
      const message = `"${alias}" is the headword of ${owner.label} in ${owner.file}`;
      return problemAt(entry, 'aliases', message);
    }),
  );
}

export const collection: Collection<Term> = {
  name: 'dictionary',
  layout: 'lists',
  schema: TermSchema,
  check: (terms, { ids }) => [
    ...terms.flatMap((entry) => linkProblems(entry, ids)),
    ...aliasProblems(terms),
    ...clashProblems(repeats(terms, headwordOf), 'term', 'is also the headword of'),
    ...copyProblems(terms, 'definition'),
  ],
};

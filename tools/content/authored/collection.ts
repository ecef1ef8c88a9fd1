import type { ContentDb } from '../../../src/data/content-db';
import { plural } from '../../../src/domain/plural';
import { ContentError } from '../content-error';
import type { Build } from '../step';
import { formatProblem, type Problem } from './problems';
import { readEntries, type Entry, type Format, type Reading } from './read-entries';

export interface CheckContext {
  contentDir: string;
  /** Null without the texts, when no verse can be read. */
  bible: ContentDb | null;
}

/** Each file in `collections/` exports one as `collection`. */
export interface Collection<Item> extends Format<Item> {
  /** The rules that look beyond one item's own fields. `ids` holds every id in the collection. */
  check(
    entries: Entry<Item>[],
    context: CheckContext & { ids: Set<string> },
  ): Problem[] | Promise<Problem[]>;
}

export async function checkCollection<Item>(
  collection: Collection<Item>,
  context: CheckContext,
): Promise<Reading<Item>> {
  const { entries, ids, problems } = readEntries(context.contentDir, collection);
  const all = problems.concat(await collection.check(entries, { ...context, ids }));
  return { entries, ids, problems: all.sort((a, b) => a.file.localeCompare(b.file)) };
}

/** A collection's items for a build step. Fails with every problem that the collection has. */
export async function loadCollection<Item>(
  { content, contentDir, textsDir, report }: Build,
  collection: Collection<Item>,
): Promise<Item[]> {
  const bible = textsDir === null ? null : content;
  const { entries, problems } = await checkCollection(collection, { contentDir, bible });
  if (problems.length > 0) throw new ContentError(problems.map(formatProblem).join('\n'));
  report(plural(entries.length, 'item'));
  return entries.map(({ item }) => item);
}

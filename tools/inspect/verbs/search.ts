import { search } from '../../../src/data/search/search';
import { snippet } from '../../../src/domain/search/highlight';
import { UsageError, type InspectVerb } from '../verb';

/** Prints the first page of each group, in the order that the screen shows the groups. */
export const verb: InspectVerb = {
  usage: 'search QUERY...',
  async *run(queries, open) {
    if (queries.length === 0) throw new UsageError('Give some words, such as "good shepherd".');
    const content = await open();
    for (const query of queries) {
      const request = { typed: query, part: 'all' };
      const { jump, groups } = await search(content, { ...request, group: 'all' });
      const hits: object[] = jump ? [{ kind: jump.kind, title: jump.title }] : [];
      for (const { group, wanted } of groups) {
        const page = await search(content, { ...request, group });
        for (const { kind, title, text } of page.groups.flatMap((found) => found.hits)) {
          hits.push({ kind, title, snippet: snippet(text, wanted, 160) });
        }
      }
      const totals = Object.fromEntries(groups.map(({ group, total }) => [group, total]));
      yield { query, hits, totals };
    }
  },
};

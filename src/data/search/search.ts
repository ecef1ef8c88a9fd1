import { parseCitation } from '../../domain/scripture/citation';
import { jumpFor } from '../../domain/search/jump';
import { searchTerms } from '../../domain/search/match';
import { parseQuery, type NameRow } from '../../domain/search/query';
import {
  CLOSENESS,
  SEARCH_GROUPS,
  type GroupResults,
  type SearchGroup,
  type SearchRequest,
  type SearchResults,
  type Slice,
} from '../../domain/search/results';
import type { ContentDb } from '../content-db';
import { searchEntries } from './entries';
import { searchText } from './texts';

export const PAGE_SIZE = 25;

/** The names that begin as some typed word does. */
function readNames(content: ContentDb, typed: string): Promise<NameRow[]> {
  const starts = searchTerms(typed).flatMap(({ words }) => words.map((word) => word.slice(0, 2)));
  return content
    .selectFrom('bibleNames')
    .selectAll()
    .where(({ fn, lit }) => fn('substr', ['modern', lit(1), lit(2)]), 'in', starts)
    .execute();
}

/** Groups that are not shown are still counted. */
function sliceOf(group: SearchGroup, request: SearchRequest, page: number): Slice {
  if (request.group === 'all') return { offset: 0, limit: group === 'bible' ? 5 : 3 };
  return { offset: page * PAGE_SIZE, limit: group === request.group ? PAGE_SIZE : 0 };
}

/** Pages count from 0. Those after the first hold only the requested group. */
export async function search(
  content: ContentDb,
  request: SearchRequest,
  page = 0,
): Promise<SearchResults> {
  const { typed, part } = request;
  const jump = jumpFor(typed);
  // As words, "John 3:16" would find every note that has those three anywhere.
  if (parseCitation(typed) && (jump || typed.includes(':')))
    return { request, jump, douayNames: [], groups: [] };

  const { wanted, douayNames } = parseQuery(typed, await readNames(content, typed));
  const groups: GroupResults[] = [];
  for (const group of wanted.length > 0 ? SEARCH_GROUPS : []) {
    if (page > 0 && group !== request.group) continue;
    const slice = sliceOf(group, request, page);
    const found = await (group === 'bible' || group === 'commentary'
      ? searchText(content, group, wanted, slice, part)
      : searchEntries(content, group, wanted, slice));
    if (found.total > 0) groups.push(found);
  }
  groups.sort((a, b) => CLOSENESS.indexOf(a.closeness) - CLOSENESS.indexOf(b.closeness));
  return { request, jump, douayNames, groups };
}

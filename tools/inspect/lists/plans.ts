import type { ContentDb } from '../../../src/data/content-db';
import { listPlanDays, listPlans } from '../../../src/data/plans/plans';
import { LOCKED_FEATURES } from '../../../src/domain/access';
import { bookById } from '../../../src/domain/scripture/books';
import { parseCitation } from '../../../src/domain/scripture/citation';

/** The place that a passage's book would have at Sunday Mass. */
function kindOf(citation: string) {
  const { slug, section } = bookById(parseCitation(citation)![0]!.bookId);
  if (slug === 'psalms') return 'psalm';
  if (section === 'letters') return 'second';
  return section === 'gospels' && slug !== 'acts' ? 'gospel' : 'first';
}

export async function list(content: ContentDb): Promise<object[]> {
  return Promise.all(
    (await listPlans(content)).map(async (plan) => {
      const days = await listPlanDays(content, plan.id);
      return {
        ...plan,
        premium: 'plans' in LOCKED_FEATURES,
        days: days.map(({ citations }) => citations.map((ref) => ({ kind: kindOf(ref), ref }))),
        dayTitles: days.flatMap(({ title }) => title ?? []),
      };
    }),
  );
}

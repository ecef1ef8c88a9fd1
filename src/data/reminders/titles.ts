import type { ContentDb } from '../content-db';

export async function readRunTitle(
  content: ContentDb,
  { kind, id }: { kind: 'novena' | 'plan'; id: string },
): Promise<string | null> {
  const row = await content
    .selectFrom(kind === 'novena' ? 'novenas' : 'readingPlan')
    .select('title')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.title ?? null;
}

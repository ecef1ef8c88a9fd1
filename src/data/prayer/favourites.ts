import type { UserDb } from '../user-db';

export async function listFavourites(user: UserDb): Promise<string[]> {
  const rows = await user.selectFrom('favouritePrayer').select('prayerId').execute();
  return rows.map(({ prayerId }) => prayerId);
}

export async function setFavourite(
  user: UserDb,
  { prayerId, favourite }: { prayerId: string; favourite: boolean },
) {
  await user.deleteFrom('favouritePrayer').where('prayerId', '=', prayerId).execute();
  if (favourite) await user.insertInto('favouritePrayer').values({ prayerId }).execute();
}

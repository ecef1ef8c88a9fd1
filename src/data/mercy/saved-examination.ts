import type { UserDb } from '../user-db';

export async function readSavedExamination(user: UserDb): Promise<string[]> {
  const rows = await user.selectFrom('savedExamination').select('promptId').execute();
  return rows.map(({ promptId }) => promptId);
}

/** `secure_delete` overwrites the rows in the file, and the commit empties the journal. */
export async function eraseExamination(user: UserDb) {
  await user.deleteFrom('savedExamination').execute();
}

export async function saveExamination(user: UserDb, marked: readonly string[]) {
  await eraseExamination(user);
  if (marked.length === 0) return;
  await user
    .insertInto('savedExamination')
    .values(marked.map((promptId) => ({ promptId })))
    .execute();
}

import * as v from 'valibot';

import { parseOrRefuse } from '../domain/refusal';
import { SettingsSchema, type Settings } from '../domain/settings';
import type { UserDb } from './user-db';

/** Only what the person has set; the rest are defaults. */
export async function readSettings(user: UserDb): Promise<Partial<Settings>> {
  const rows = await user.selectFrom('setting').selectAll().execute();
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function writeSettings(user: UserDb, changes: Partial<Settings>): Promise<void> {
  parseOrRefuse(v.partial(SettingsSchema), changes);
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }));
  await user.replaceInto('setting').values(rows).execute();
}

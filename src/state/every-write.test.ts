import * as fc from 'fast-check';

import { startTestApp } from '../../test/app';
import { details, LINKS, QUERIES, writes } from '../../test/every-endpoint';
import { dump, NOW, openTestUser } from '../../test/every-table';
import { makeBackupFile, readBackupFile } from '../data/backup/backup';
import { replaceTables } from '../data/backup/tables';
import { api } from './api';
import { eraseAllData, restoreBackup } from './backup';

const NAMES = Object.keys(writes({ daysAgo: 0 }));
const everyWriteTwice = fc.tuple(
  fc.shuffledSubarray([...NAMES, ...NAMES], { minLength: 2 * NAMES.length }),
  fc.array(details, { minLength: 2 * NAMES.length }),
);

async function start() {
  const app = await startTestApp();
  const { dispatch, getState } = app.store;
  const queries = Object.entries(QUERIES);
  for (const [name, arg] of queries) await dispatch(api.endpoints[name].initiate(arg)).unwrap();

  async function shown() {
    const running = () => dispatch(api.util.getRunningQueriesThunk());
    while (running().length > 0) await Promise.all(running());
    return queries.map(([name, arg]) => [name, api.endpoints[name].select(arg)(getState()).data]);
  }

  async function expectNothingStale(after) {
    const before = await shown();
    for (const [name, arg] of queries) await app.call(api.endpoints[name], arg);
    const changed = (await shown()).filter(([, data], index) => data !== before[index][1]);
    expect({ after, stale: changed.map(([name]) => name) }).toEqual({ after, stale: [] });
  }

  async function write(name, chosen) {
    const runId = app.sqlite.prepare('SELECT id FROM novenaRun ORDER BY rowid DESC').get()?.id;
    if (!app.sqlite.prepare('SELECT id FROM habit WHERE id = ?').get(chosen.link)) {
      await app.addHabit(chosen.link, { link: chosen.link });
    }
    await app
      .call(api.endpoints[name], writes(chosen, runId ?? 'none')[name])
      .catch((failure) => expect({ name, ...failure }).toMatchObject({ name, refused: true }));
  }

  const backUp = async () =>
    readBackupFile(new Blob([(await makeBackupFile(app.user, NOW)).contents]));

  return { ...app, expectNothingStale, write, backUp };
}

// Each begins from no records, so that all that a write can change does change.
test.each([
  'saveHabit moveHabit setReminder setTick setArchived deleteHabit',
  'confirmPractice',
  'turnToChapter keepReadingPlace setVerseMark markChapterRead unmarkChapter',
  'startPlan finishPlanDay shiftPlan unmarkPlanDay resetPlan',
  'finishEpisode unmarkEpisode',
  'startNovena setNovenaIntention markNovenaDay unmarkNovenaDay abandonNovena deleteNovenaRun',
  'logPrayer setFavouritePrayer',
  'finishDevotion',
  'saveLogEntry deleteLogEntry',
  'saveConfession removeConfession saveExamination clearExamination saveExamination finishConfession',
  'saveJournalEntry deleteJournalEntry saveJournalEntry saveAttempt',
])('no query is left stale by %s, Erase or an import', async (names) => {
  const app = await start();
  for (const link of LINKS) await app.addHabit(link, { link });
  for (const name of names.split(' ')) {
    const before = dump(app.sqlite, []);
    await app.write(name, { number: 1, yes: true, link: 'mass', daysAgo: 0 });
    expect({ [name]: dump(app.sqlite, []) }).not.toEqual({ [name]: before });
    await app.expectNothingStale(name);
  }
  for (const thunk of [eraseAllData(), restoreBackup(await app.backUp())]) {
    await app.store.dispatch(thunk);
    await app.expectNothingStale('replacing everything');
  }
});

test('whatever the app has written, its backup imports as it was', async () => {
  await fc.assert(
    fc.asyncProperty(everyWriteTwice, async ([names, chosen]) => {
      const app = await start();
      app.store.dispatch(api.util.resetApiState());
      for (const [index, name] of names.entries()) {
        await app.write(name, chosen[index]);
        expect((await app.backUp()).altered).toBe(false);
      }
      const other = await openTestUser();
      await replaceTables(other.user, (await app.backUp()).tables);
      expect(dump(other.sqlite)).toEqual(dump(app.sqlite));
    }),
    { numRuns: 4, endOnFailure: true },
  );
});

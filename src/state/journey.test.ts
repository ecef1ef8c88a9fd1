import { startTestApp } from '../../test/app';
import { bibleApi } from './bible';
import { journeyApi } from './journey';

const { endpoints } = journeyApi;

test('the Journey and the Atlas leave each other alone', async () => {
  const { call } = await startTestApp();
  await call(endpoints.finishEpisode, 'jonah');
  expect(await call(bibleApi.endpoints.atlas)).toEqual({});
  await call(bibleApi.endpoints.markChapterRead, { bookId: 1, chapter: 3 });
  expect((await call(endpoints.narrativeJourney)).doneIds).toEqual(['jonah']);
});

test('a Scripture habit stays ticked while any of the day’s episodes is marked', async () => {
  const { call, addHabit, sqlite } = await startTestApp();
  const ticks = () => sqlite.prepare('SELECT id FROM habitCheck').all();
  await addHabit('Scripture', { link: 'scripture' });
  await call(endpoints.finishEpisode, 'creation');
  await call(endpoints.finishEpisode, 'the-fall');
  await call(endpoints.unmarkEpisode, 'creation');
  expect(ticks()).toHaveLength(1);
  await call(endpoints.unmarkEpisode, 'the-fall');
  expect(ticks()).toHaveLength(0);
});

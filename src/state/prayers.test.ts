import { startTestApp } from '../../test/app';
import { splitAtHeadings } from '../domain/prayer/prayer';
import { analyticsApi } from './analytics';
import { prayerPlacesApi } from './prayer-places';
import { prayerSessionsApi } from './prayer-sessions';
import { prayersApi } from './prayers';
import { settingsApi } from './settings';

const { prayer, prayers, favouritePrayers, setFavouritePrayer } = prayersApi.endpoints;
const { savePrayerPlace, prayerPlace, unfinishedPrayers, finishDevotion } =
  prayerPlacesApi.endpoints;
const { logPrayer } = prayerSessionsApi.endpoints;

const devotion = { kind: 'rosary', id: 'luminous' };
const time = { id: 'one', startedAt: '2027-01-15T05:20:00.000Z', seconds: 1200 };

async function start(at?) {
  const app = await startTestApp({ at });
  const choice = app.store.getState().session.settings.calendar;
  const rows = (sql) =>
    app.sqlite
      .prepare(sql)
      .all()
      .map((row) => Object.values(row).join(' '));
  return {
    ...app,
    sessions: () => rows('SELECT kind, refId, minutes, day FROM prayerSession'),
    ticks: () => rows('SELECT habitId, day FROM habitCheck ORDER BY habitId'),
    read: (id, day = '2027-01-14') => app.call(prayer, { id, day, choice }),
  };
}

describe('finishing', () => {
  test('ten taps on the last step log one Rosary and tick only its habit', async () => {
    const app = await start();
    await app.addHabit('Rosary', { link: 'rosary' });
    await app.addHabit('Chaplet', { link: 'chaplet' });
    await Promise.all(
      Array.from({ length: 10 }, () => app.call(finishDevotion, { devotion, time })),
    );
    expect(app.sessions()).toEqual(['rosary luminous 20 2027-01-14']);
    expect(app.ticks()).toEqual(['Rosary 2027-01-14']);
  });

  test('a Rosary that ends at 00:40 belongs to a day that ends at 03:00', async () => {
    const app = await start();
    await app.addHabit('Rosary', { link: 'rosary' });
    await app.call(settingsApi.endpoints.changeSettings, { dayEndsAt: 3 });
    app.clock.moveTo('2027-01-15T00:40-05:00');
    await app.call(finishDevotion, { devotion, time });
    expect(app.sessions()).toEqual(['rosary luminous 20 2027-01-14']);
    expect(app.ticks()).toEqual(['Rosary 2027-01-14']);
    const days = { first: '2027-01-14', last: '2027-01-15', today: '2027-01-15' };
    const { minutes, recordsByDay } = await app.call(analyticsApi.endpoints.report, days);
    expect([minutes.values, Object.keys(recordsByDay)]).toEqual([[20, 0], ['2027-01-14']]);
  });

  test('the same prayer finished again next morning ticks nothing more', async () => {
    const app = await start();
    await app.addHabit('Silence', { link: 'prayer:silent-prayer' });
    const silence = { ...time, kind: 'other', refId: 'silent-prayer' };
    await app.call(logPrayer, silence);
    app.clock.moveTo('2027-01-15T07:00-05:00');
    await app.call(logPrayer, silence);
    expect(app.ticks()).toEqual(['Silence 2027-01-14']);
  });
});

describe('a place', () => {
  test('is kept until the end, and a late save does not bring it back', async () => {
    const app = await start();
    await app.call(savePrayerPlace, { devotion, step: 28, time });
    expect(await app.call(prayerPlace, devotion)).toEqual({ step: 28, time });
    expect(await app.call(unfinishedPrayers)).toMatchObject([
      { title: 'Luminous Mysteries', place: 'Decade 2 · Bead 4 of 10' },
    ]);
    await app.call(finishDevotion, { devotion, time });
    await app.call(savePrayerPlace, { devotion, step: 84, time });
    expect(await app.call(unfinishedPrayers)).toEqual([]);
  });

  test('that this version’s content lacks is not offered', async () => {
    const app = await start();
    await app.call(savePrayerPlace, { devotion, step: 999, time });
    await app.call(savePrayerPlace, { devotion: { kind: 'chaplet', id: 'gone' }, step: 3, time });
    expect(await app.call(unfinishedPrayers)).toEqual([]);
  });
});

describe('the prayer book', () => {
  test.each([
    ['2027-03-27', 'The Angelus'],
    ['2027-03-28', 'Regina Caeli'],
    ['2027-05-16', 'Regina Caeli'],
    ['2027-05-17', 'The Angelus'],
  ])('on %s the noon prayer is %s', async (day, title) => {
    expect(await (await start()).read('angelus', day)).toMatchObject({ id: 'angelus', title });
  });

  test('the Regina Caeli’s own page ticks the Angelus too', async () => {
    const app = await start();
    await app.addHabit('Angelus', { link: 'prayer:angelus' });
    await app.call(logPrayer, { ...time, kind: 'other', refId: 'regina-caeli' });
    expect(app.ticks()).toEqual(['Angelus 2027-01-14']);
  });

  test('a prayer within another follows its language', async () => {
    const { english, latin } = (await (await start()).read('angelus')).wording;
    expect(english.filter(({ text }) => text.startsWith('Hail Mary'))).toHaveLength(3);
    expect(latin.filter(({ text }) => text.startsWith('Ave Maria'))).toHaveLength(3);
  });

  test('there are fourteen stations, each opening with its versicle', async () => {
    const { wording } = await (await start()).read('stations-of-the-cross');
    const stations = splitAtHeadings(wording.english).filter(({ eyebrow }) => eyebrow);
    expect(stations.map(({ paragraphs }) => paragraphs[0].kind)).toEqual(
      Array(14).fill('versicle'),
    );
  });

  test.each([
    ["Lord's prayer", 'our-father'],
    ['hail mary', 'hail-mary'],
    ['Our Father', 'our-father'],
    ['stations', 'stations-of-the-cross'],
    ['salve reg', 'hail-holy-queen'],
    ['heartily sorry', 'act-of-contrition'],
    ['St. Michael', 'saint-michael'],
    ['zzz OR "', undefined],
  ])('searching for %s finds %s first', async (typed, id) => {
    expect((await (await start()).call(prayers, typed))[0]?.id).toBe(id);
  });

  test('a favourite set twice is one, and can be removed', async () => {
    const app = await start();
    const star = (favourite) => app.call(setFavouritePrayer, { prayerId: 'memorare', favourite });
    await Promise.all([star(true), star(true)]);
    expect(await app.call(favouritePrayers)).toEqual(['memorare']);
    await star(false);
    expect(await app.call(favouritePrayers)).toEqual([]);
  });
});

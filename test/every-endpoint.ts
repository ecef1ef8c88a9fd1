import * as fc from 'fast-check';

import { addDays } from '../src/domain/day';
import { EVERY_DAY } from '../src/domain/habits/schedule';
import '../src/state/analytics';
import '../src/state/bible';
import '../src/state/devotions';
import '../src/state/journal';
import '../src/state/journey';
import '../src/state/log';
import '../src/state/mass-guide';
import '../src/state/mercy';
import '../src/state/novenas';
import '../src/state/novenas-under-way';
import '../src/state/plans';
import '../src/state/prayer-places';
import '../src/state/prayer-sessions';
import '../src/state/prayers';
import '../src/state/progress';
import '../src/state/reminders';
import '../src/state/settings';
import '../src/state/trivia';
import { NOW } from './every-table';

const TODAY = NOW.day;
const MONTH = { first: '2027-01-01', last: '2027-01-31' };
const [PLAN, NOVENA] = ['psalms', 'saint-joseph'];
export const LINKS = ['scripture', 'prayer', 'mass', 'confession', 'rosary'];

/** An argument for each query of the person's records. */
export const QUERIES = {
  habits: undefined,
  tallies: TODAY,
  ticksByDay: MONTH,
  streak: TODAY,
  reminders: TODAY,
  tickedDays: { habitId: 'mass', ...MONTH },
  report: { ...MONTH, today: TODAY },
  growth: TODAY,
  garden: undefined,
  firstUnsavedDay: null,
  replacedDay: undefined,
  atlas: undefined,
  chaptersReadInBook: 48,
  chapterReadings: { bookId: 48, chapter: 1 },
  readingPlace: undefined,
  marksIn: { first: 0, last: 99e6 },
  marksOfKind: 'bookmark',
  plans: undefined,
  plan: PLAN,
  planAssignments: undefined,
  narrativeJourney: undefined,
  novena: NOVENA,
  novenasUnderWay: undefined,
  recordedNovenas: undefined,
  unfinishedPrayers: undefined,
  favouritePrayers: undefined,
  attempts: undefined,
  log: undefined,
  logEntry: 'id1',
  serviceEntries: MONTH,
  isMassLogged: TODAY,
  confessions: undefined,
  lastConfession: undefined,
  savedExamination: undefined,
  journal: '',
  journalEntry: 'id1',
};

/** An argument for each write, from `details` and the id of a novena run. */
export function writes({ number, yes, link, daysAgo }, runId) {
  const [id, day] = [`id${number}`, addDays(TODAY, -daysAgo)];
  const time = { id, startedAt: NOW.at, seconds: 600 };
  const devotion = { kind: 'rosary', id: 'joyful' };
  const chapter = { bookId: 48, chapter: number };
  const schedule = yes ? EVERY_DAY : { kind: 'weekly', times: number };
  const type = yes ? 'mass' : 'service';
  return {
    saveHabit: { id: link, name: ` Zoë’s  ${number}`, category: 'prayer', link, schedule },
    setArchived: { id: link, archived: yes },
    moveHabit: { id: link, by: yes ? 1 : -1 },
    deleteHabit: link,
    setTick: { habitId: link, day, done: yes },
    confirmPractice: link,
    setReminder: { owner: { habitId: link }, time: yes ? '12:00' : null },
    markChapterRead: chapter,
    unmarkChapter: { ...chapter, todayOnly: yes },
    turnToChapter: chapter,
    keepReadingPlace: 48_001_044 + number,
    setVerseMark: { verseKey: 48_001_044 + number, kind: 'bookmark', marked: yes },
    startPlan: PLAN,
    shiftPlan: { id: PLAN, dayCount: 3 },
    resetPlan: PLAN,
    finishPlanDay: { planId: PLAN, dayNumber: number },
    unmarkPlanDay: { planId: PLAN, dayNumber: number },
    finishEpisode: 'creation',
    unmarkEpisode: 'creation',
    startNovena: { devotionId: NOVENA },
    setNovenaIntention: { runId, intention: id },
    markNovenaDay: { runId, dayNumber: number, ...time },
    unmarkNovenaDay: { runId, dayNumber: number },
    abandonNovena: runId,
    deleteNovenaRun: runId,
    logPrayer: { ...time, kind: 'other', refId: 'angelus' },
    finishDevotion: { devotion, time },
    setFavouritePrayer: { prayerId: 'memorare', favourite: yes },
    saveLogEntry: { id, type, day, hours: '1,5', note: '', communion: number > 1 },
    deleteLogEntry: id,
    saveExamination: [id],
    clearExamination: undefined,
    finishConfession: { id, day },
    saveConfession: { id, day },
    removeConfession: id,
    saveJournalEntry: { id, bodyHtml: `<b>${link}`, verseRef: null, mood: yes ? 'weary' : null },
    deleteJournalEntry: id,
    saveAttempt: { id, part: 'all', score: number },
    changeSettings: { readingSize: 29 + number },
  };
}

export const details = fc.record({
  number: fc.integer({ min: 1, max: 2 }),
  yes: fc.boolean(),
  link: fc.constantFrom(...LINKS),
  daysAgo: fc.constantFrom(0, 0, 1, 50_000),
});

import { sql, type Insertable } from 'kysely';

import { beginPeriod } from '../src/data/habits/schedules';
import { writeSettings } from '../src/data/settings';
import type { UserDb, UserTables } from '../src/data/user-db';
import { addDays, eachDay, weekdayOf, type Day } from '../src/domain/day';
import type { HabitDraft } from '../src/domain/habits/habit';
import { EVERY_DAY, type Schedule } from '../src/domain/habits/schedule';
import { PLAN_OF_LIFE } from '../src/domain/habits/suggestions';
import { journalText } from '../src/domain/journal/journal-text';
import { calendarChoiceFor } from '../src/domain/liturgy/calendar-choice';
import { BOOKS } from '../src/domain/scripture/books';

const OWN_HABITS = [
  'Morning offering',
  'Grace at meals',
  'Visit the Blessed Sacrament',
  'Three Hail Marys',
  'Pray for the dead',
  'A work of mercy',
  'Ten minutes of silence',
  'Pray for the Pope',
  'Memorare',
  'Family prayer',
  'Give thanks',
];

const THOUGHTS = [
  'Distracted all through the second decade, but I stayed.',
  'Thankful for an ordinary day and a call from my sister.',
  'The Gospel kept returning to me at work. I need more patience than I have.',
  'Lit a candle for Dad. The church was empty and very quiet.',
  'I asked for an answer and was given peace instead.',
];

/** The same sequence every time, so that screenshots and benchmarks can be compared. */
function seededRandom() {
  let state = 2027;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

function chanceOfKeeping(schedule: Schedule, day: Day): number {
  if (schedule.kind === 'weekdays')
    return schedule.targetWeekdays.includes(weekdayOf(day)) ? 0.85 : 0;
  return schedule.times / (schedule.kind === 'weekly' ? 7 : 30);
}

export interface History {
  lastDay: Day;
  days: number;
  habits?: number;
}

/** Replaces the person's records with a believable history: a journal entry and a chapter a day. */
export function writeSampleHistory(user: UserDb, history: History) {
  return user.transaction().execute((transaction) => write(transaction, history));
}

async function write(user: UserDb, { lastDay, days: dayCount, habits: habitCount = 20 }: History) {
  async function fill<Table extends keyof UserTables>(
    table: Table,
    rows: Insertable<UserTables[Table]>[],
  ) {
    await sql`DELETE FROM ${sql.table(table)}`.execute(user);
    for (let from = 0; from < rows.length; from += 1000) {
      await user
        .insertInto(table)
        .values(rows.slice(from, from + 1000))
        .execute();
    }
  }

  const random = seededRandom();
  const firstDay = addDays(lastDay, 1 - dayCount);
  const days = eachDay({ first: firstDay, last: lastDay });
  const every = (interval: number) => days.filter((_, index) => index % interval === interval - 1);
  const at = (day: Day) => `${day}T11:52:00.000Z`;

  const own = OWN_HABITS.map((name): HabitDraft => ({
    name,
    category: 'devotion',
    link: null,
    schedule: EVERY_DAY,
  }));
  const habits = [...PLAN_OF_LIFE, ...own]
    .slice(0, habitCount)
    .map((draft, position) => ({ ...draft, position, id: `habit-${position}` }));
  await fill(
    'habit',
    habits.map(({ id, name, category, link, position }) => ({
      id,
      name,
      category,
      link,
      position,
      createdAt: firstDay,
      archived: 0,
    })),
  );
  for (const { id, schedule } of habits)
    await beginPeriod(user, id, { fromDay: firstDay, schedule, paused: false });
  await fill(
    'habitCheck',
    days.flatMap((day) =>
      habits
        .filter(({ schedule, position }) =>
          day === lastDay ? position % 2 === 0 : random() < chanceOfKeeping(schedule, day),
        )
        .map(({ id }) => ({ habitId: id, day, doneAt: at(day), automatic: 0 })),
    ),
  );

  const chapters = BOOKS.flatMap(({ id, chapterCount }) =>
    Array.from({ length: chapterCount }, (_, index) => ({ bookId: id, chapter: index + 1 })),
  );
  await fill(
    'chapterRead',
    days.map((day, index) => ({ ...chapters[index % chapters.length]!, day, readAt: at(day) })),
  );

  await fill(
    'prayerSession',
    days.map((day) => ({
      id: `prayer-${day}`,
      kind: random() < 0.6 ? 'rosary' : random() < 0.5 ? 'chaplet' : 'other',
      refId: null,
      startedAt: at(day),
      minutes: 8 + Math.floor(random() * 18),
      day,
    })),
  );
  await fill(
    'novenaRun',
    every(25).map((day) => ({
      id: `novena-${day}`,
      devotionId: 'saint-joseph',
      startDay: addDays(day, -8),
      status: 'completed',
      intention: '',
      endedDay: day,
    })),
  );
  await fill(
    'novenaDayDone',
    every(25).flatMap((last) =>
      eachDay({ first: addDays(last, -8), last }).map((day, index) => ({
        runId: `novena-${last}`,
        dayNumber: index + 1,
        day,
        doneAt: at(day),
      })),
    ),
  );

  const sundays = days.filter((day) => weekdayOf(day) === 0);
  await fill('logEntry', [
    ...sundays.map((day) => ({
      id: `mass-${day}`,
      type: 'mass' as const,
      day,
      hours: 1,
      note: '',
      createdAt: at(day),
    })),
    ...every(12).map((day) => ({
      id: `service-${day}`,
      type: 'service' as const,
      day,
      hours: 2.5,
      note: 'Parish food pantry',
      createdAt: at(day),
    })),
  ]);
  await fill('sacramentEvent', [
    ...sundays.map((day) => ({
      id: `communion-${day}`,
      type: 'communion' as const,
      day,
      logEntryId: `mass-${day}`,
    })),
    ...every(23).map((day) => ({
      id: `confession-${day}`,
      type: 'confession' as const,
      day,
      logEntryId: null,
    })),
  ]);

  const entries = days.map((day) => ({
    day,
    text: [0, 1, 2].map(() => THOUGHTS[Math.floor(random() * THOUGHTS.length)]).join(' '),
  }));
  await fill(
    'journalEntry',
    entries.map(({ day, text }) => ({
      id: `entry-${day}`,
      createdAt: at(day),
      updatedAt: at(day),
      day,
      verseRef: null,
      mood: null,
      bodyHtml: `<p>${text}</p>`,
    })),
  );
  await fill(
    'journalText',
    entries.map(({ day, text }) => ({
      entryId: `entry-${day}`,
      ...journalText(text),
    })),
  );

  await writeSettings(user, { onboarded: true, calendar: calendarChoiceFor('US') });
}

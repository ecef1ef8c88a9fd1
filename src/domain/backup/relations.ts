import { isSameName } from '../habits/habit';
import { foldText } from '../search/fold';
import { TABLE_NAMES, type AnyRow, type RowOf, type TableName, type Tables } from './rows';

export interface Flaw {
  table: string;
  index: number;
  problem: string;
}

type Column<Name extends TableName> = keyof RowOf<Name> & string;

/** The sets of columns in which no two rows may agree. A null agrees with nothing. */
const KEYS: { [Name in TableName]: Column<Name>[][] } = {
  setting: [['key']],
  habit: [['id']],
  habitSchedule: [['habitId', 'fromDay']],
  habitCheck: [['id'], ['habitId', 'day']],
  keptDay: [['day']],
  chapterRead: [['bookId', 'chapter', 'day']],
  readingPlace: [['id']],
  verseMark: [['verseKey', 'kind']],
  planRun: [['id']],
  planDayDone: [['runId', 'dayNumber']],
  episodeDone: [['episodeId']],
  prayerSession: [['id']],
  prayerPlace: [['devotionId']],
  favouritePrayer: [['prayerId']],
  novenaRun: [['id']],
  novenaDayDone: [['runId', 'dayNumber']],
  logEntry: [['id']],
  sacramentEvent: [['id'], ['logEntryId']],
  journalEntry: [['id']],
  triviaAttempt: [['id']],
  triviaSeen: [['questionId']],
  reminder: [['id'], ['habitId'], ['novenaRunId'], ['planRunId']],
};

const LINKS: { [Name in TableName]: [Name, Column<Name>, parent: TableName] }[TableName][] = [
  ['habitSchedule', 'habitId', 'habit'],
  ['habitCheck', 'habitId', 'habit'],
  ['planDayDone', 'runId', 'planRun'],
  ['novenaDayDone', 'runId', 'novenaRun'],
  ['sacramentEvent', 'logEntryId', 'logEntry'],
  ['reminder', 'habitId', 'habit'],
  ['reminder', 'novenaRunId', 'novenaRun'],
  ['reminder', 'planRunId', 'planRun'],
];

/** Gives a test that is true of a key from the second time that it is shown. */
function repeats() {
  const seen = new Set<string>();
  return (key: string) => seen.size === seen.add(key).size;
}

function groupBy<Row>(rows: Row[], keyOf: (row: Row) => string) {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return (key: string) => groups.get(key) ?? [];
}

function* search(tables: Tables): Generator<Flaw> {
  const find = <Name extends TableName>(
    table: Name,
    problem: string,
    isWrong: (row: RowOf<Name>) => boolean,
  ) => ({ table, problem, index: tables[table].findIndex(isWrong) });

  for (const table of TABLE_NAMES) {
    for (const columns of KEYS[table]) {
      const isRepeat = repeats();
      yield find(table, `an earlier row has the same ${columns.join(' and ')}`, (row: AnyRow) => {
        const values = columns.map((column) => row[column]);
        return !values.includes(null) && isRepeat(values.join('/'));
      });
    }
  }

  for (const [table, column, parent] of LINKS) {
    const ids = new Set(tables[parent].map((row: AnyRow) => row.id)).add(null);
    yield find(table, `its ${parent} is not in the file`, (row: AnyRow) => !ids.has(row[column]));
  }

  const periodsOf = groupBy(tables.habitSchedule, (period) => period.habitId);
  yield find('habit', 'it has no schedule', ({ id }) => periodsOf(id).length === 0);
  yield find('habit', 'it and its last schedule differ on whether it is archived', (habit) => {
    const last = periodsOf(habit.id).reduce((one, next) =>
      next.fromDay > one.fromDay ? next : one,
    );
    return last.paused !== habit.archived;
  });

  const live = tables.habit.filter(({ archived }) => !archived);
  const alike = groupBy(live, ({ name }) => foldText(name));
  yield find(
    'habit',
    'another habit has the same name',
    ({ id, name, archived }) =>
      !archived &&
      alike(foldText(name)).some((other) => other.id !== id && isSameName(other.name, name)),
  );

  const isRunning = repeats();
  yield find(
    'planRun',
    'this plan is already under way',
    (run) => !!run.current && isRunning(run.planId),
  );

  const isActive = repeats();
  yield find(
    'novenaRun',
    'this novena is already under way',
    (run) => run.status === 'active' && isActive(run.devotionId),
  );

  const daysOf = groupBy(tables.novenaDayDone, (done) => done.runId);
  yield find(
    'novenaRun',
    'its status does not match the days prayed',
    ({ id, status }) => (status === 'completed') !== (daysOf(id).length === 9),
  );
}

/** The first row that is sound in itself but does not fit with the others. */
export function findFlaw(tables: Tables): Flaw | undefined {
  for (const flaw of search(tables)) if (flaw.index >= 0) return flaw;
  return undefined;
}

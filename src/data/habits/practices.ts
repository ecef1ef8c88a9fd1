import { sql } from 'kysely';

import type { Day } from '../../domain/day';
import { linksSatisfiedBy, type Practice } from '../../domain/habits/practice';
import type { Stamp } from '../../domain/moment';
import type { UserDb } from '../user-db';

const linkedHabits = (user: UserDb, practice: Practice) =>
  user.selectFrom('habit').select('id').where('link', 'in', linksSatisfiedBy(practice));

/** Ticks the habits linked to what was just finished. Call it in the transaction that records it. */
export async function finishPractice(user: UserDb, practice: Practice, { day, at }: Stamp) {
  await user
    .insertInto('habitCheck')
    .columns(['habitId', 'day', 'doneAt', 'automatic'])
    .expression(
      linkedHabits(user, practice)
        .select([sql.val(day).as('day'), sql.val(at).as('doneAt'), sql.lit(1).as('automatic')])
        .where('archived', '=', 0),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Checks the habits linked to a `practice` that has no record of its own, such as the day's
 * readings. The checks are stored with `automatic = 0`, so `withdrawPractice` keeps them.
 */
export async function confirmPractice(user: UserDb, practice: Practice, now: Stamp) {
  await finishPractice(user, practice, now);
  await user
    .updateTable('habitCheck')
    .set({ automatic: 0 })
    .where('day', '=', now.day)
    .where('habitId', 'in', linkedHabits(user, practice))
    .execute();
}

/** For when a day's last record of a practice is removed. Ticks made by hand stay. */
export async function withdrawPractice(user: UserDb, practice: Practice, day: Day) {
  await user
    .deleteFrom('habitCheck')
    .where('day', '=', day)
    .where('automatic', '=', 1)
    .where('habitId', 'in', linkedHabits(user, practice))
    .execute();
}

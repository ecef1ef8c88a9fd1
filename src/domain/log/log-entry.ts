import * as v from 'valibot';

import type { Day } from '../day';
import { pastDaySchema } from '../record-day';
import { roundHours } from './hours';

export const LOG_TYPES = ['mass', 'service', 'charity'] as const;

export type LogType = (typeof LOG_TYPES)[number];

export const LOG_TYPE_LABELS: Record<LogType, string> = {
  mass: 'Mass',
  service: 'Service',
  charity: 'Charity',
};

const LONGEST_NOTE = 500;

const HOURS_RANGE = 'Hours must be more than 0 and no more than 24.';

/** What the form and a backup both ask of an entry. */
export const LogEntrySchema = v.object({
  type: v.picklist(LOG_TYPES),
  hours: v.pipe(v.number(), v.gtValue(0, HOURS_RANGE), v.maxValue(24, HOURS_RANGE)),
  note: v.pipe(
    v.string(),
    v.check(
      (note) => note.length <= 2 * LONGEST_NOTE && [...note].length <= LONGEST_NOTE,
      `A note can have at most ${LONGEST_NOTE} characters.`,
    ),
  ),
});

/** An entry as it is typed into the form. */
export function logDraftSchema(latestDay: Day) {
  const { type, hours, note } = LogEntrySchema.entries;
  return v.object({
    type,
    day: pastDaySchema(latestDay),
    hours: v.pipe(
      v.string(),
      // Many keypads offer only a decimal comma, and some type full-width digits.
      v.transform((typed) => typed.normalize('NFKC').trim().replace(',', '.')),
      v.regex(/^-?(\d+(\.\d*)?|\.\d+)$/, 'Enter the hours as a number, such as 2 or 1.5.'),
      v.transform((typed) => Number(typed)),
      hours,
      v.transform((exact) => Math.max(0.01, roundHours(exact))),
    ),
    note: v.pipe(v.string(), v.trim(), note),
    communion: v.boolean(),
  });
}

export type LogDraft = v.InferInput<ReturnType<typeof logDraftSchema>>;

export type LogEntry = v.InferOutput<typeof LogEntrySchema> & {
  id: string;
  day: Day;
  communion: boolean;
};

/** Today, unless the entry was already stored under a later day, before a flight west. */
export const latestDayFor = (today: Day, storedDay = today) =>
  storedDay > today ? storedDay : today;

/** What the form's hours begin as. */
export const usualHours = (type: LogType) => (type === 'mass' ? '1' : '');

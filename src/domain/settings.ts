import * as v from 'valibot';

import { isDay } from './day';
import { CalendarChoiceSchema, calendarChoiceFor } from './liturgy/calendar-choice';

export const LATEST_DAY_END = 4;
export const READING_SIZES = { min: 14, max: 30 };

const between = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const optionalDay = v.nullable(v.custom<string>(isDay));

export const SettingsSchema = v.object({
  onboarded: v.boolean(),
  calendar: CalendarChoiceSchema,
  /** The hour after midnight at which the day ends. */
  dayEndsAt: v.pipe(between(0, LATEST_DAY_END), v.integer()),
  theme: v.picklist(['system', 'light', 'dark']),
  /** Multiplies all text, on top of the system's own setting. */
  textScale: between(1, 2),
  /** Scripture and prayers, in points. */
  readingSize: between(READING_SIZES.min, READING_SIZES.max),
  prayerLanguage: v.picklist(['english', 'latin']),
  readAloud: v.boolean(),
  autoAdvance: v.boolean(),
  appLock: v.boolean(),
  lastExportDay: optionalDay,
  exportDeclinedDay: optionalDay,
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const defaultSettings = (region: string | null): Settings => ({
  onboarded: false,
  calendar: calendarChoiceFor(region),
  dayEndsAt: 0,
  theme: 'system',
  textScale: 1,
  readingSize: 18,
  prayerLanguage: 'english',
  readAloud: false,
  autoAdvance: false,
  appLock: false,
  lastExportDay: null,
  exportDeclinedDay: null,
});

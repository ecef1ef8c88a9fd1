import type { CalendarChoice } from '../../domain/liturgy/calendar-choice';

export type CalendarSetting =
  `epiphany:${Exclude<CalendarChoice['epiphany'], 'january6'>}` | 'ascension' | 'corpusChristi';

export const settingLayer = (calendar: CalendarChoice['calendar'], setting: CalendarSetting) =>
  `${calendar}/${setting}`;

/** The layers that make up a calendar. Where two hold the same date, the later one wins. */
export function layersOf(choice: CalendarChoice): string[] {
  const settings: CalendarSetting[] = [];
  if (choice.epiphany !== 'january6') settings.push(`epiphany:${choice.epiphany}`);
  if (choice.ascensionOnSunday) settings.push('ascension');
  if (choice.corpusChristiOnSunday) settings.push('corpusChristi');
  return [
    ...new Set(['general', choice.calendar]),
    ...settings.map((setting) => settingLayer(choice.calendar, setting)),
  ];
}

import { isDeepStrictEqual } from 'node:util';

import { settingLayer, type CalendarSetting } from '../../../src/data/calendar/layers';
import { weekdayOf } from '../../../src/domain/day';
import { CALENDARS } from '../../../src/domain/liturgy/calendar-choice';
import type { OrdoDay } from '../../../src/domain/liturgy/lectionary';
import { computeOrdo } from './compute-ordo';

const isInJanuary = ({ day }: OrdoDay) => day.slice(5, 7) === '01';
const epiphanyAdjoinsSunday = ({ day }: OrdoDay) =>
  [6, 1].includes(weekdayOf(`${day.slice(0, 4)}-01-06`));

/** The three solemnities touch different weeks, so one run with all three moved serves for each. */
const REACH: [CalendarSetting, (day: OrdoDay) => boolean][] = [
  ['epiphany:sunday', isInJanuary],
  ['epiphany:sundayIfSaturdayOrMonday', (day) => isInJanuary(day) && epiphanyAdjoinsSunday(day)],
  ['ascension', (day) => day.season === 'easter'],
  ['corpusChristi', (day) => day.season === 'ordinary' && !isInJanuary(day)],
];

function changedDays(from: OrdoDay[], to: OrdoDay[]): OrdoDay[] {
  const before = new Map(from.map((day) => [day.day, day]));
  return to.filter((day) => !isDeepStrictEqual(day, before.get(day.day)));
}

/** The days of each layer that `layersOf` can name. */
export async function computeLayers(): Promise<Map<string, OrdoDay[]>> {
  const general = await computeOrdo('general', { onSunday: false });
  const us = await computeOrdo('us', { onSunday: false });
  const layers = new Map([
    ['general', general],
    ['us', changedDays(general, us)],
  ]);
  for (const calendar of CALENDARS) {
    const moved = changedDays(
      { general, us }[calendar],
      await computeOrdo(calendar, { onSunday: true }),
    );
    for (const [setting, reaches] of REACH) {
      layers.set(settingLayer(calendar, setting), moved.filter(reaches));
    }
  }
  return layers;
}

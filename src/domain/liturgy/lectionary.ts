import type { LiturgicalDay, SundayCycle, WeekdayCycle } from './liturgical-day';

export const LECTIONARY_MASSES = [
  'day',
  'night',
  'dawn',
  'chrism',
  'scrutiny',
  'vigil',
  'extended_vigil',
  'easter_vigil',
  'optional',
] as const;
export type LectionaryMass = (typeof LECTIONARY_MASSES)[number];

/** `*` is every year. */
export type Cycle = SundayCycle | WeekdayCycle | '*';

export type LectionaryRow = {
  celebrationId: string;
  mass: LectionaryMass;
  cycle: Cycle;
  /** A `ReadingKind` or, at a long vigil, `reading1`, `psalm1`, `reading2` and so on. */
  slot: string;
  /** 1 is the default. */
  option: number;
  citation: string;
};

/** A liturgical day, with the weekday whose readings it takes. Feasts and Sundays have none. */
export type OrdoDay = LiturgicalDay & { weekdayId: string | null };

/** The citations of each slot, the default first. */
export type Slots = Record<string, string[]>;

/** Fills each slot of a Mass from the first of `cycles` that has it. */
export function slotsOf(
  lectionary: LectionaryRow[],
  celebrationId: string | null,
  mass: LectionaryMass,
  cycles: Cycle[],
): Slots {
  const rows = lectionary
    .filter((row) => row.celebrationId === celebrationId && row.mass === mass)
    .sort((a, b) => a.option - b.option);
  return cycles.reduce<Slots>((filled, cycle) => {
    const slots: Slots = {};
    for (const row of rows) {
      if (row.cycle === cycle) (slots[row.slot] ??= []).push(row.citation);
    }
    return { ...slots, ...filled };
  }, {});
}

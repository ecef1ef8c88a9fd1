import { daysBetween, type Day, type DaySpan } from '../day';

export const lengthOf = ({ first, last }: DaySpan) => daysBetween(first, last) + 1;

/**
 * The unbroken runs among distinct days in order. A stretch with no gap is taken whole, so the
 * work goes by the number of breaks and not of days.
 */
export function runsOf(days: readonly Day[]): DaySpan[] {
  const runs: DaySpan[] = [];
  function gather(from: number, to: number) {
    const [first, last] = [days[from], days[to]];
    if (!first || !last) return;
    if (daysBetween(first, last) > to - from) {
      const middle = Math.floor((from + to) / 2);
      gather(from, middle);
      gather(middle + 1, to);
      return;
    }
    const before = runs.at(-1);
    if (before && daysBetween(before.last, first) === 1) before.last = last;
    else runs.push({ first, last });
  }
  gather(0, days.length - 1);
  return runs;
}

export const longestOf = (runs: readonly DaySpan[]) =>
  runs.reduce((longest, run) => Math.max(longest, lengthOf(run)), 0);

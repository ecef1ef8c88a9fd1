import { parseArgs } from 'node:util';

import { readLiturgicalDays } from '../../../src/data/calendar/days';
import { readMasses } from '../../../src/data/calendar/masses';
import { isDay } from '../../../src/domain/day';
import { calendarChoiceFor } from '../../../src/domain/liturgy/calendar-choice';
import { CALENDAR_SPAN } from '../../../src/domain/liturgy/calendar-span';
import type { ReadingKind } from '../../../src/domain/liturgy/mass';
import { UsageError, type InspectVerb } from '../verb';

function parse(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { calendar: { type: 'string', default: 'us' } },
  });
  const [first, last = first, ...extra] = positionals;
  if (!isDay(first) || !isDay(last) || first > last || extra.length > 0) {
    throw new UsageError('Give two dates as YYYY-MM-DD, the earlier first.');
  }
  if (first < CALENDAR_SPAN.first || last > CALENDAR_SPAN.last) {
    throw new UsageError(`The calendar runs from ${CALENDAR_SPAN.first} to ${CALENDAR_SPAN.last}.`);
  }
  if (values.calendar !== 'us' && values.calendar !== 'general') {
    throw new UsageError(`The calendar is "us" or "general", not "${values.calendar}".`);
  }
  return { first, last, choice: calendarChoiceFor(values.calendar === 'us' ? 'US' : null) };
}

export const verb: InspectVerb = {
  usage: 'readings FROM TO --calendar us|general',
  async *run(args, open) {
    const span = parse(args);
    const content = await open();
    for (const { day, title, rank, colour } of await readLiturgicalDays(content, span)) {
      const [mass] = await readMasses(content, { day, choice: span.choice });
      const cite = (kind: ReadingKind) =>
        mass?.readings.find((reading) => reading.kind === kind)?.citations[0] ?? null;
      yield {
        date: day,
        title,
        rank,
        colour,
        first: cite('first'),
        psalm: cite('psalm'),
        second: cite('second'),
        gospel: cite('gospel'),
      };
    }
  },
};

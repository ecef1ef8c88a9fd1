import { eachDay } from '../../../src/domain/day';
import { feastOn, formatFeast } from '../../../src/domain/library/saint';
import { ContentError } from '../content-error';
import type { ContentStep } from '../step';

const A_LEAP_YEAR = { first: '2028-01-01', last: '2028-12-31' };

export const step: ContentStep = {
  name: 'A saint for every day',
  async run({ content }) {
    const saints = await content.selectFrom('saints').select(['feastMonth', 'feastDay']).execute();
    const kept = new Set(saints.map(formatFeast));
    const empty = eachDay(A_LEAP_YEAR)
      .map((day) => formatFeast(feastOn(day)))
      .filter((date) => !kept.has(date));
    if (empty.length > 0) {
      throw new ContentError(`content/saints: no saint has a feast on ${empty.join(', ')}`);
    }
  },
};

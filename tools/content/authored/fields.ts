import * as v from 'valibot';

import { isDay } from '../../../src/domain/day';
import { countWords, foldedPhrase } from './words';

export const Text = v.pipe(
  v.string('must be text (put it in double quotes if it holds a colon)'),
  v.trim(),
  v.nonEmpty('is empty'),
);

export const Id = v.pipe(
  Text,
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case letters and digits joined by hyphens'),
);

// A leap year, so that February 29 counts.
export const isMonthDay = (text: string) => isDay(`2000-${text}`);

export const MonthDay = v.pipe(Text, v.check(isMonthDay, 'must be a real date written MM-DD'));

export const feastColumns = (monthDay: string) => ({
  feastMonth: Number(monthDay.slice(0, 2)),
  feastDay: Number(monthDay.slice(3)),
});

export const oneOf = <const Choices extends readonly string[]>(choices: Choices) =>
  v.picklist(choices, `must be one of: ${choices.join(', ')}`);

export const prose = (fewest: number, most: number) =>
  v.pipe(
    Text,
    v.check(
      (text) => {
        const count = countWords(text);
        return count >= fewest && count <= most;
      },
      ({ input }) => `has ${countWords(input)} words, and needs ${fewest} to ${most}`,
    ),
  );

export const listOf = <Schema extends v.GenericSchema>(entry: Schema, of = 'a list') =>
  v.pipe(v.array(entry, `must be ${of}`), v.nonEmpty('is empty'));

export const distinctList = (entry: v.GenericSchema<string>) =>
  v.pipe(
    v.array(entry, 'must be a list, such as [one, two]'),
    v.check((list) => new Set(list.map(foldedPhrase)).size === list.length, 'repeats an entry'),
  );

export const optionalList = (entry: v.GenericSchema<string>) => v.optional(distinctList(entry), []);

/** An object that refuses unknown fields, so that a misspelt one is never dropped in silence. */
export const fields = <const Entries extends v.ObjectEntries>(entries: Entries) =>
  v.strictObject(entries, ({ expected }) => {
    if (expected === 'never') return `is not a field (use ${Object.keys(entries).join(', ')})`;
    return expected === 'Object' ? 'must be a set of "field: value" lines' : 'is missing';
  });

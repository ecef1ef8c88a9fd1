import { hash } from 'node:crypto';

import * as v from 'valibot';

import { versesCited } from '../../../src/domain/plans/coverage';
import { Passages } from '../authored/citation';
import { loadCollection } from '../authored/collection';
import { countWords } from '../authored/words';
import { collection, type AuthoredPlan } from '../collections/plans';
import { ContentError } from '../content-error';
import { insertRows } from '../insert-rows';
import { sum } from '../plans/balance';
import { generateDays, type WordCounter } from '../plans/generate';
import type { Build, ContentStep } from '../step';

const TABLES = `
  CREATE TABLE readingPlan (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    "group" TEXT NOT NULL,
    summary TEXT NOT NULL,
    introduction TEXT NOT NULL,
    dayCount INTEGER NOT NULL,
    minutes INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE readingPlanDay (
    planId TEXT NOT NULL,
    number INTEGER NOT NULL,
    title TEXT,
    citations TEXT NOT NULL,
    minutes INTEGER NOT NULL,
    PRIMARY KEY (planId, number)
  ) STRICT, WITHOUT ROWID;
`;

const WORDS_A_MINUTE = 180;
/** Stands in for the length of every verse in a build without the texts. */
const WORDS_A_VERSE = 26;

const minutesFor = (words: number) => Math.ceil(words / WORDS_A_MINUTE);

async function wordCounter({ content }: Build): Promise<WordCounter> {
  const verses = await content.selectFrom('verse').selectAll().execute();
  const words = new Map(verses.map(({ key, text }) => [key, countWords(text)]));
  return (keys) => sum(keys.map((key) => words.get(key) ?? WORDS_A_VERSE));
}

function daysOf(plan: AuthoredPlan, wordsIn: WordCounter, hasTexts: boolean) {
  if ('days' in plan) return { days: plan.days, faults: [] };
  const days = generateDays(plan, wordsIn);
  const faults = days.flatMap((passages, index) => {
    const { issues = [] } = v.safeParse(Passages, passages);
    return issues.map(({ message }) => `day ${index + 1}: ${message}`);
  });
  const fingerprint = hash('sha256', JSON.stringify(days)).slice(0, 12);
  if (hasTexts && fingerprint !== plan.fingerprint) {
    faults.push(
      `its days have changed, and people's records point at them. Undo the change or, if the plan was never released, set its fingerprint to ${fingerprint}`,
    );
  }
  return { days: days.map((passages) => ({ title: null, passages })), faults };
}

export const step: ContentStep = {
  name: 'Reading plans',
  async run(build) {
    const { sqlite, textsDir } = build;
    const plans = await loadCollection(build, collection);
    const wordsIn = await wordCounter(build);
    const problems: string[] = [];
    sqlite.exec(TABLES);

    for (const [index, plan] of plans.entries()) {
      const { id, title, group, summary, introduction } = plan;
      const { days, faults } = daysOf(plan, wordsIn, textsDir !== null);
      problems.push(...faults.map((fault) => `content/plans: ${id}: ${fault}`));

      const words = days.map(({ passages }) => wordsIn(versesCited(passages)));
      const length = { dayCount: days.length, minutes: minutesFor(sum(words) / days.length) };
      insertRows(sqlite, 'readingPlan', [
        { position: index + 1, id, title, group, summary, introduction, ...length },
      ]);
      insertRows(
        sqlite,
        'readingPlanDay',
        days.map((day, dayIndex) => ({
          planId: id,
          number: dayIndex + 1,
          title: day.title,
          citations: JSON.stringify(day.passages),
          minutes: minutesFor(words[dayIndex]!),
        })),
      );
    }
    if (problems.length > 0) throw new ContentError(problems.join('\n'));
  },
};

import { readFileSync } from 'node:fs';

import { describeWithTexts, openTestContent } from '../../../test/content';
import { calendarChoiceFor } from '../../domain/liturgy/calendar-choice';
import { parseCitation } from '../../domain/scripture/citation';
import { resolveCitation } from '../../domain/scripture/resolve-citation';
import { readPassage } from '../scripture/passage';
import { readMasses } from './masses';

const content = openTestContent();

function versesOf(citation) {
  const parsed = parseCitation(citation);
  return parsed ? resolveCitation(parsed).keys.toSorted().join() : citation;
}

test('the readings of 2023 and 2024 are those that the US bishops published', async () => {
  const fixture = readFileSync('test/fixtures/us-readings-2023-2024.tsv', 'utf8');
  const [, ...lines] = fixture.trimEnd().split('\n');
  const differences = [];
  for (const [day, , ...published] of lines.map((line) => line.split('\t'))) {
    const [{ readings }] = await readMasses(content, { day, choice: calendarChoiceFor('US') });
    ['first', 'psalm', 'second', 'gospel'].forEach((kind, index) => {
      const ours = readings.find((reading) => reading.kind === kind)?.citations[0] ?? '';
      const [theirs] = published[index].split(' or ');
      if (versesOf(ours) !== versesOf(theirs)) differences.push(`${day} ${kind}`);
    });
  }
  expect(lines).toHaveLength(703);
  // Three psalms differ by a verse, and on All Souls the bishops print another of the options.
  expect(differences).toEqual([
    '2023-08-31 psalm',
    '2023-11-02 second',
    '2023-11-06 psalm',
    '2024-11-02 second',
    '2024-11-10 psalm',
  ]);
});

describeWithTexts('the lectionary', () => {
  test('cites only verses that the Bible has', async () => {
    const rows = await content.selectFrom('lectionary').select('citation').distinct().execute();
    const unresolved = [];
    for (const { citation } of rows) {
      const { verses, unavailable } = await readPassage(content, citation);
      if (verses.length === 0 || unavailable.length > 0) unresolved.push(citation);
    }
    expect(rows.length).toBeGreaterThan(2000);
    expect(unresolved).toEqual([]);
  });
});

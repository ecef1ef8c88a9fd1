import { stringify } from 'yaml';

import { contentFolder, filler, novena, question, saint, term } from '../../../test/authored';
import { describeWithTexts, openTestContent } from '../../../test/content';
import { collection as dictionary } from '../collections/dictionary';
import { collection as novenas } from '../collections/novenas';
import { collection as saints } from '../collections/saints';
import { collection as trivia } from '../collections/trivia';
import { checkCollection } from './collection';
import { formatProblem } from './problems';

async function problemsOf(collection, files, bible = null) {
  const named = Object.entries(files).map(([name, file]) => [`${collection.name}/${name}`, file]);
  const contentDir = contentFolder(Object.fromEntries(named));
  const { problems } = await checkCollection(collection, { contentDir, bible });
  return problems.map(formatProblem).join('\n');
}

test('every fault is reported at once, by file, item and field', async () => {
  const problems = await problemsOf(saints, {
    'a.yaml': [saint('anne', { feast: '02-30', bio: 'Too short.' }), saint('x', { id: undefined })],
    'b.yaml': [saint('anne')],
    'c.yml': [],
  });
  expect(problems.split('\n')).toEqual([
    'content/saints/a.yaml: anne: feast: must be a real date written MM-DD',
    'content/saints/a.yaml: anne: bio: has 2 words, and needs 40 to 220',
    'content/saints/a.yaml: item 2: id: is missing',
    'content/saints/a.yaml: anne: id: is the same as anne in saints/b.yaml',
    'content/saints/b.yaml: anne: id: is the same as anne in saints/a.yaml',
    'content/saints/c.yml: is not a .yaml file',
  ]);
});

test('a file saved with a BOM and CRLF, with a bare number for text, is sound', async () => {
  const source = stringify([saint('agnes', { years: 304, feast: '02-29' })]);
  const saved = `\ufeff${source.replaceAll('\n', '\r\n')}`;
  expect(await problemsOf(saints, { 'a.yaml': saved })).toBe('');
});

test.each([
  ['at line 2', saints, '- id: a\n  bio: He said: go\n'],
  ['must be a list of items', saints, 'id: a\n'],
  ['patron: is not a field', saints, [saint('a', { patron: 'cooks' })]],
  ['id: must be lower-case', saints, [saint('Anne')]],
  ['starts with a title', saints, [saint('a', { name: 'St. Anne' })]],
  ['"anne" is not a romcal id', saints, [saint('a', { celebrations: ['anne'] })]],
  ['bio: nearly repeats', saints, [saint('a'), saint('b', { bio: filler('a', 42) })]],
  ['links to itself', dictionary, [term('a', { seeAlso: ['a'] })]],
  ['no term has the id "b"', dictionary, [term('a', { seeAlso: ['b'] })]],
  ['is also the headword', dictionary, [term('pieta'), term('b', { term: 'Pietà' })]],
  ['"Alb" is the headword', dictionary, [term('alb'), term('b', { aliases: ['Alb'] })]],
  ['exactly 3 options', trivia, [question('a', { wrong: ['x', 'y'] })]],
  ['repeats an entry', trivia, [question('a', { wrong: ['x', 'y', 'X'] })]],
  ['includes the answer', trivia, [question('a', { answer: 'he fled' })]],
  ['much longer', trivia, [question('a', { answer: 'He wept beside the tomb' })]],
  ['asks for a chapter', trivia, [question('a', { prompt: 'In which chapter is this?' })]],
  ['fill in a blank', trivia, [question('a', { prompt: 'And Jesus ___.' })]],
  ['has 7 verses', trivia, [question('a', { ref: 'John 11:30-36' })]],
  ['is not a citation', trivia, [question('a', { ref: 'Hezekiah 1:1' })]],
  ['nearly repeats', trivia, [question('a'), question('b', { prompt: filler('a', 6) })]],
])('reports "%s"', async (message, collection, file) => {
  expect(await problemsOf(collection, { 'a.yaml': file })).toContain(message);
});

test.each([
  ['must match the name of its file', novena('other')],
  ['exactly 9 days', novena('a', { days: novena('a').days.slice(1) })],
  ['no saint has the id "jude"', novena('a', { saint: 'jude' })],
  ['feast: must be a date', novena('a', { feast: 'whitsun' })],
  ['days 3: meditation and prayer have 46 words', novena('a', {}, { prayer: 'Amen.' })],
  ['days 3 citation: "Mark 12:43-45" cites', novena('a', {}, { citation: 'Mark 12:43-45' })],
  ['nearly repeats b day 1', novena('a', {}, { meditation: filler('ba', 50) })],
])('reports of a novena "%s"', async (message, file) => {
  expect(await problemsOf(novenas, { 'a.yaml': file, 'b.yaml': novena('b') })).toContain(message);
});

describeWithTexts('trivia keywords', () => {
  test('must be whole words of the passage, which the error prints', async () => {
    const file = [question('a'), question('b', { keywords: ['JESUS wept', 'we'] })];
    expect(await problemsOf(trivia, { 'a.yaml': file }, openTestContent())).toBe(
      'content/trivia/a.yaml: b: keywords: John 11:35 lacks "we". It reads: And Jesus wept.',
    );
  });
});

import { contentFolder, filler } from '../../../test/authored';
import { collection as confession } from '../collections/confession';
import { collection as examination } from '../collections/examination';
import { collection as mass } from '../collections/mass';
import { checkCollection } from './collection';
import { formatProblem } from './problems';

async function problemsOf(collection, items) {
  const context = {
    contentDir: contentFolder({ [`${collection.name}/a.yaml`]: items }),
    bible: null,
  };
  return (await checkCollection(collection, context)).problems.map(formatProblem).join('\n');
}

const category = (id, prompts) => ({
  id,
  title: id,
  introduction: filler(id, 10),
  care: filler(id, 10),
  prompts,
});

test.each([
  [99, true],
  [100, false],
])('an examination of %i prompts is too short: %s', async (length, isShort) => {
  const prompts = Array.from({ length }, (_, n) => ({ id: `p${n}`, text: filler(`p${n}x`, 5) }));
  const problems = await problemsOf(examination, [category('all', prompts)]);
  expect(problems.includes('prompts, and needs 100')).toBe(isShort);
});

test('prompts may share neither an id nor nearly all their words', async () => {
  const problems = await problemsOf(examination, [
    category('one', [
      { id: 'mother', text: 'I was rude to my mother when she asked for help.' },
      { id: 'twice', text: 'I stole.' },
    ]),
    category('two', [
      { id: 'sister', text: 'I was rude to my sister when she asked for help.' },
      { id: 'twice', text: 'I lied.' },
    ]),
  ]);
  expect(problems).toContain('content/examination/a.yaml: sister: text: nearly repeats mother');
  expect(problems).toContain('twice: id: is the same as twice');
  expect(problems).toContain('has no category for "married"');
});

test('a step of confession may name only a prayer that exists', async () => {
  const step = { id: 'pray', kind: 'step', title: 'Pray', text: filler('a', 20), prayer: 'lost' };
  expect(await problemsOf(confession, [step])).toContain('pray: prayer: no prayer has the id');
});

test.each([
  [{ when: ['glory'] }, 'when 1: must be one of'],
  [{ lines: [{ choir: 'Amen.' }] }, 'lines 1 choir: must be one of'],
  [{ lines: [{ people: filler('word', 36) }] }, 'lines 1 people: has 36 words'],
  [{ postureInUs: 'kneel' }, 'postureNote: must say how the United States differs'],
])('a part of the Mass is refused for %j', async (fault, problem) => {
  const part = { id: 'part', title: 'Part', posture: 'stand', meaning: filler('a', 12), ...fault };
  expect(await problemsOf(mass, [part])).toContain(`content/mass/a.yaml: part: ${problem}`);
});

import { contentFolder, filler } from '../../../test/authored';
import { collection as chaplets } from '../collections/chaplets';
import { collection as prayers } from '../collections/prayers';
import { collection as rosary } from '../collections/rosary';
import { checkCollection } from './collection';
import { formatProblem } from './problems';

async function problemsOf(collection, files) {
  const context = { contentDir: contentFolder(files), bible: null };
  return (await checkCollection(collection, context)).problems.map(formatProblem).join('\n');
}

const described = (id) => ({ id, title: id, summary: id, source: 'original' });
const prayer = (id, text) => ({ ...described(id), group: 'daily', text });

test.each([
  [prayers, 'needs 50'],
  [chaplets, 'needs 7'],
  [rosary, 'needs 4'],
])('a collection that is too small is refused (%#)', async (collection, problem) => {
  expect(await problemsOf(collection, {})).toContain(problem);
});

test('a set of mysteries needs all five', async () => {
  const files = { 'rosary/joyful.yaml': { id: 'joyful', mysteries: [] } };
  expect(await problemsOf(rosary, files)).toContain('mysteries: must be 5');
});

test('a prayer may include neither a missing one nor itself', async () => {
  const problems = await problemsOf(prayers, {
    'prayers/a.yaml': [
      prayer('one', [{ prayer: 'two' }]),
      prayer('two', [{ prayer: 'one' }, { prayer: 'lost' }]),
    ],
  });
  expect(problems).toContain('one: text: includes itself');
  expect(problems).toContain('two: text: no prayer has the id "lost"');
});

test('a chaplet may name only prayers that exist', async () => {
  const ends = [{ say: 'amen' }];
  const problems = await problemsOf(chaplets, {
    'prayers/a.yaml': [prayer('amen', ['Amen.'])],
    'chaplets/short.yaml': {
      ...described('short'),
      about: filler('word', 20),
      order: {
        pendant: ['cross'],
        groupName: 'Group',
        opening: ends,
        onSmall: 'lost',
        groups: [{ beads: 3 }],
        closing: ends,
      },
    },
  });
  expect(problems).toContain('short: order: no prayer has the id "lost"');
  expect(problems).not.toContain('"amen"');
});

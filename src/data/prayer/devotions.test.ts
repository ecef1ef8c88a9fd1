import { describeWithTexts, openTestContent } from '../../../test/content';
import { usualMinutes } from '../../domain/prayer/devotion';
import { speechOf } from '../../domain/prayer/speech';
import { MYSTERY_SETS } from '../../domain/rosary/mysteries';
import { BEADS_WIDTH, layOutBeads } from '../../ui/drawings/beads-shape';
import { listChaplets, readDevotion } from './devotions';

const content = openTestContent();
const read = (id) =>
  readDevotion(content, { kind: MYSTERY_SETS.includes(id) ? 'rosary' : 'chaplet', id });
const count = ({ steps }, id) => steps.filter(({ textId }) => textId === id).length;

const SIGNS = { cross: '+', medal: '@', centre: '|', large: 'O', small: '.', gap: ' ' };
const loop = (groups, beads, between = 'O') => Array(groups).fill('.'.repeat(beads)).join(between);
const ROSARY = `+O...O|${loop(5, 10)}`;

const CHAPLETS = [
  ['divine-mercy', ROSARY, { offering: 5, plea: 50, trisagion: 3, 'hail-mary': 1 }],
  ['franciscan-crown', `+.O..O|${loop(7, 10)}`, { 'hail-mary': 72 + 1, 'our-father': 7 + 1 }],
  ['precious-blood', `@|${loop(6, 5, ' ')} ...`, { 'our-father': 33, 'te-ergo': 7 }],
  ['sacred-heart', `+O...O|${loop(5, 6)}`, { 'my-love': 33, meek: 6, 'heart-of-mary': 5 }],
  ['saint-michael', `@OOOO|O${loop(9, 3)}`, { 'hail-mary': 27, 'our-father': 9 + 4 }],
  ['seven-sorrows', `@...O|${loop(7, 7)}`, { 'hail-mary': 49 + 3, 'our-father': 7 }],
  ['twelve-stars', `@O|${loop(3, 4)}`, { 'hail-mary': 12, 'our-father': 3, 'glory-be': 3 }],
];
const ROSARY_PRAYERS = { 'hail-mary': 53, 'our-father': 6, 'glory-be': 6, 'fatima-prayer': 5 };

test('these are all the chaplets', async () => {
  expect((await listChaplets(content)).map(({ id }) => id)).toEqual(CHAPLETS.map(([id]) => id));
});

describe.each([...CHAPLETS, ...MYSTERY_SETS.map((id) => [id, ROSARY, ROSARY_PRAYERS])])(
  '%s',
  (id, pattern, prayers) => {
    test('has its true beads and prayers', async () => {
      const devotion = await read(id);
      expect(devotion.beads.map((kind) => SIGNS[kind]).join('')).toBe(pattern);
      const said = Object.keys(prayers).map((prayer) => [prayer, count(devotion, prayer)]);
      expect(Object.fromEntries(said)).toEqual(prayers);
    });

    test('has exactly one prayer on each bead', async () => {
      const { beads, steps } = await read(id);
      const said = steps.filter(({ textId }) => !textId.includes(':'));
      beads.forEach((kind, index) => {
        if (kind !== 'small' && kind !== 'large') return;
        expect(said.filter(({ bead }) => bead === index)).toHaveLength(1);
      });
    });

    test('is drawn within its frame, with no two beads touching', async () => {
      const { spots, height } = layOutBeads((await read(id)).beads);
      spots.forEach(({ x, y, radius }, index) => {
        expect(Math.min(x, y, BEADS_WIDTH - x, height - y)).toBeGreaterThan(radius);
        for (const other of spots.slice(0, index)) {
          expect(Math.hypot(x - other.x, y - other.y)).toBeGreaterThan(radius + other.radius);
        }
      });
    });
  },
);

test('the hand is told where each decade begins and ends', async () => {
  const turns = (await read('joyful')).steps.filter(({ turn }) => turn);
  expect(turns.map(({ counter }) => counter).slice(2, 4)).toEqual([
    'Decade 2 · Scripture',
    'Decade 2 · Glory Be',
  ]);
  expect(turns).toHaveLength(11);
});

test('in Latin the prayers are spoken as Latin, and the mysteries still as English', async () => {
  const { steps } = await read('luminous');
  for (const step of steps) {
    expect(speechOf(step, 'latin').language).toBe(step.textId.includes(':') ? 'english' : 'latin');
  }
  expect(speechOf(steps[3], 'latin').sentences[0]).toBe('Ave Maria, grazia plena, Dominus tecum.');
  expect(speechOf(steps[7], 'latin').sentences.slice(0, 2)).toEqual([
    'First Mystery.',
    'The Baptism in the Jordan.',
  ]);
});

describeWithTexts('with the Bible', () => {
  test('a mystery has its Scripture, and a Rosary takes about twenty minutes', async () => {
    const rosary = await read('joyful');
    expect(rosary.steps[7].wording.english[0].text).toContain('handmaid of the Lord');
    expect(Math.abs(usualMinutes(rosary) - 20)).toBeLessThanOrEqual(3);
  });
});

import { cycle, disc, leaf, times, toward, trace } from '../geometry';
import { GREEN, stems, stir, type Shape } from './parts';

const ROSES = [
  ['#B9333F', '#D9555C', '#7F1D2B'],
  ['#E58BA5', '#F5B8C8', '#B25274'],
  ['#F3E6CF', '#FFFBF0', '#BFA274'],
  ['#E9A34F', '#F7CB80', '#B26A26'],
] as const;

export const rose: Shape = (random, variety) => {
  const [petal, light, shade] = cycle<readonly string[]>(ROSES, variety + Math.floor(variety / 4));
  const heads = stir(random, [
    [-15, -35],
    [1, -52],
    [15, -32],
  ]);
  const leaves = (count: number) =>
    times(count, (index) => {
      const bearing = -65 + (130 * (index + random())) / count;
      return leaf(
        toward([0, -6], bearing, 5 + random() * (30 - Math.abs(bearing) * 0.35)),
        bearing * 1.5 + random() * 50 - 25,
        12,
        46,
      );
    }).join('');
  const whorl = (reach: number, turn: number) =>
    trace(heads, (head) =>
      times(5, (index) => disc(toward(head, turn + index * 72, reach), reach * 0.92)).join(''),
    );
  return [
    { d: leaves(15), fill: GREEN.deep },
    stems(heads),
    { d: leaves(11), fill: GREEN.mid },
    { d: whorl(4.6, 0), fill: petal, stroke: shade, strokeWidth: 0.45 },
    { d: whorl(2.7, 36), fill: light, stroke: shade, strokeWidth: 0.4 },
    {
      d: trace(heads, (head) => disc(head, 2.3) + disc(toward(head, 40, 0.5), 0.9)),
      fill: petal,
      stroke: shade,
      strokeWidth: 0.5,
    },
  ];
};

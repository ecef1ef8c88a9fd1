import { disc, leaf, line, times, toward, trace, type Point } from '../geometry';
import { blades, GREEN, stems, stir, type Shape } from './parts';

export const lily: Shape = (random) => {
  const heads = stir(random, [
    [-13, -36],
    [13, -40],
    [-1, -54],
  ]);
  const around = (draw: (head: Point, bearing: number) => string) =>
    trace(heads, (head) => times(6, (index) => draw(head, head[0] * 2 + index * 60)).join(''));
  return [
    blades([-62, -30, 30, 62], 33, GREEN.deep, 18),
    stems(heads),
    {
      d: trace([-6, -13, -20], (y) => leaf([0, y], -42, 17, 20) + leaf([0, y - 2], 42, 17, 20)),
      fill: GREEN.mid,
    },
    {
      d: around((head, bearing) => leaf(head, bearing, 11.5, 40)),
      fill: '#FFFDF6',
      stroke: '#9FA27C',
      strokeWidth: 0.5,
    },
    {
      d: around((head, bearing) => line(head, toward(head, bearing, 4.4))),
      stroke: GREEN.pale,
      strokeWidth: 0.6,
    },
    { d: around((head, bearing) => disc(toward(head, bearing, 4.6), 0.9)), fill: '#DE9B26' },
  ];
};

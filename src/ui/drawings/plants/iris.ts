import { cycle, leaf, trace } from '../geometry';
import { blades, GREEN, stems, stir, type Shape } from './parts';

export const iris: Shape = (random, variety) => {
  const [fall, standard] = cycle(
    [
      ['#5E459C', '#A48BD8'],
      ['#3F5BAA', '#93AAE6'],
    ],
    variety,
  );
  const heads = stir(random, [
    [-14, -37],
    [0, -54],
    [14, -41],
  ]);
  const petals = (bearings: number[], length: number, spread: number) =>
    trace(heads, (head) => trace(bearings, (bearing) => leaf(head, bearing, length, spread)));
  return [
    blades([-36, -12, 10, 34], 43, GREEN.deep),
    stems(heads),
    blades([-52, -22, 2, 22, 50], 33, GREEN.mid),
    { d: petals([-118, 118, 180], 11.5, 54), fill: fall, stroke: standard, strokeWidth: 0.4 },
    { d: petals([-32, 32, 0], 11, 46), fill: standard, stroke: fall, strokeWidth: 0.4 },
    { d: petals([-118, 118, 180], 5.5, 26), fill: '#F3CF5E' },
  ];
};

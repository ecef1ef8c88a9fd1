import { cycle, disc, leaf, line, times, toward, trace, type Point } from '../geometry';
import { blades, stems, stir, type Shape } from './parts';

/** Poppies or cornflowers. */
const fieldFlowers: Shape = (random, variety) => {
  const [fill, stroke] = cycle(
    [
      ['#D2473B', '#8F2620'],
      ['#6288D2', '#34519A'],
    ],
    variety,
  );
  const heads = stir(random, [
    [-12, -13],
    [2, -21],
    [13, -11],
  ]).filter(() => random() < 0.8);
  const petals = (head: Point) =>
    times(5, (index) => disc(toward(head, index * 72, 2.1), 2)).join('');
  return [
    stems(heads),
    { d: trace(heads, petals), fill, stroke, strokeWidth: 0.3 },
    { d: trace(heads, (head) => disc(head, 1.1)), fill: '#33283A' },
  ];
};

export const wheat: Shape = (random, variety) => {
  const heads = stir(random, [
    [-15, -27],
    [-8, -38],
    [0, -45],
    [8, -37],
    [15, -28],
  ]);
  const ears = (draw: (base: Point, bearing: number, side: number) => string) =>
    trace(heads, (head) => {
      const bearing = head[0] * 1.5;
      return times(5, (row) =>
        trace(row === 4 ? [0] : [-1, 1], (side) =>
          draw(toward(head, bearing, row * 3.4), bearing, side),
        ),
      ).join('');
    });
  return [
    blades([-48, -22, 26, 50], 33, '#9AA551', 9),
    stems(heads, '#B8923A'),
    {
      d: ears((base, bearing, side) => line(base, toward(base, bearing + side * 19, 13))),
      stroke: '#C9A043',
      strokeWidth: 0.4,
    },
    {
      d: ears((base, bearing, side) => leaf(base, bearing + side * 33, 6.6, 42)),
      fill: '#F0CD6E',
      stroke: '#9C7020',
      strokeWidth: 0.45,
    },
    ...fieldFlowers(random, variety),
  ];
};

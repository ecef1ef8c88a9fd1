import { disc, leaf, times, toward, trace, type Point } from '../geometry';
import { ROOT, type Shape } from './parts';

export const olive: Shape = (random) => {
  const crown = (count: number, radius: number) =>
    times(count, (index): Point => {
      const [x, y] = toward(
        ROOT,
        index * 137.5 + random() * 30,
        radius * Math.sqrt((index + 1) / count),
      );
      return [x, y * 0.72 - 46];
    });
  const leaves = (count: number, radius: number) =>
    trace(crown(count, radius), (place) => leaf(place, place[0] * 4 + random() * 80 - 40, 9.5, 26));
  return [
    {
      d: 'M-7 0Q-1 -8 -4 -17Q-5 -25 -13 -36L-10 -38Q-3 -30 0 -24Q3 -32 9 -39L12 -36Q4 -26 4 -16Q3 -6 8 0Z',
      fill: '#7D5F43',
    },
    { d: 'M-1 -2Q2 -10 -1 -20', stroke: '#AC8E69', strokeWidth: 1 },
    { d: disc([0, -47], 20, 14) + leaves(36, 21), fill: '#4A6B4E' },
    { d: leaves(40, 20), fill: '#789A72' },
    { d: leaves(24, 18), fill: '#B7CBA6' },
    { d: trace(crown(9, 18), (place) => disc(place, 1.6, 2.1)), fill: '#43304F' },
  ];
};

import type { Layer } from './figure';
import { disc } from './shapes';

const GROUND: Layer = ['ink', 'M-22 1Q0 -3 22 1', 1.4];

const cypresses = (): Layer[] => [
  GROUND,
  [
    'ink',
    'M-6 -5C-17 -8 -11 -32 -6 -46C-1 -32 5 -8 -6 -5ZM9 -4C1 -6 5 -22 9 -32C13 -22 17 -6 9 -4Z',
  ],
  ['ink', 'M-6 -1v-6M9 -1v-5', 1.8],
];

const palm = (): Layer[] => [
  GROUND,
  ['ink', 'M-2 -2Q3 -18 1 -34', 2.6],
  [
    'ink',
    'M1 -34q-14 -8 -22 5q11 -5 22 -5q14 -8 22 5q-11 -5 -22 -5q-5 -14 -17 -10q10 3 17 10q5 -14 17 -10q-10 3 -17 10q-13 1 -13 15q5 -9 13 -15q13 1 13 15q-5 -9 -13 -15Z',
  ],
];

const olive = (): Layer[] => [
  GROUND,
  ['ink', 'M0 -2Q-3 -10 -8 -20M0 -2Q0 -12 7 -20', 2.6],
  ['ink', disc(-11, -23, 8) + disc(0, -29, 10) + disc(11, -23, 8)],
];

/** A tree for the side of the road, of each kind in turn. */
export const waysideTree = (turn: number) => ([cypresses, palm, olive][turn % 3] ?? olive)();

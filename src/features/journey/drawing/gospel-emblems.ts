import type { Layer } from './figure';
import { arch, cross, disc, flame, repeat, star } from './shapes';

export const stable = (): Layer[] => [
  ['ink', 'M-40 0V-36L0 -58L40 -36V0Z'],
  ['ink', 'M-52 -32L0 -61L52 -32', 4.5],
  ['paper', arch(0, 0, 48, 42)],
  ['gilt', disc(-7, -21, 6) + 'M-6 -15Q4 -26 13 -15Z'],
  ['ink', 'M-14 -14H14M-11 -14L9 -1M11 -14L-9 -1', 2.5],
  ['gilt', star(0, -84, 19)],
  ['gilt', 'M-8 -92L8 -76M8 -92L-8 -76', 1.3],
];

export const boat = (): Layer[] => [
  ['gilt', 'M3 -90Q44 -66 42 -30Q22 -36 3 -30ZM-3 -78Q-16 -48 -36 -31H-3Z'],
  ['ink', 'M0 -95V-20', 2.5],
  ['ink', 'M-56 -29Q0 -17 56 -29Q46 -6 30 -5H-30Q-46 -6 -56 -29Z'],
  ['paper', 'M-43 -20Q0 -12 43 -20', 1.2],
  ['ink', 'M-72 -2' + 'q9 7 18 0'.repeat(8), 2],
];

export const calvary = (): Layer[] => [
  ['ink', 'M-62 0Q-42 -36 0 -36Q42 -36 62 0Z'],
  ['ink', cross(0, -34, 62) + cross(-33, -26, 40) + cross(33, -26, 40)],
  ['gilt', arch(0, 0, 20, 25)],
  ['paper', disc(23, -11, 10)],
];

const outlined = (path: string): Layer[] => [
  ['paper', path],
  ['ink', path, 1.6],
];

function wing(side: number) {
  const feather = (x: number, y: number) => `q${side * -3} ${y - 7} ${side * x} ${y}`;
  const leadingEdge = `M${side * 4} -50C${side * 26} -42 ${side * 46} -56 ${side * 56} -82`;
  return (
    leadingEdge +
    feather(-13, 3) +
    feather(-10, 2) +
    feather(-9, 2) +
    feather(-8, 2) +
    feather(-12, 3)
  );
}

export const dove = (): Layer[] => [
  ['gilt', disc(0, -41, 14)],
  ...outlined('M-3 -78L-14 -98q4 -5 9 -2q5 -6 10 0q5 -3 9 2L3 -78'),
  ...outlined(wing(-1)),
  ...outlined(wing(1)),
  [
    'ink',
    repeat(
      [-1, 1],
      (side) =>
        `M${side * 43} -79l${side * -10} 17M${side * 33} -77l${side * -8} 15M${side * 24} -75l${side * -6} 12M${side * 5} -100l${side * -3} 14`,
    ),
    1,
  ],
  ...outlined(
    'M0 -31L-2 -35C-8 -37 -7 -44 -5 -47C-12 -57 -7 -72 0 -84C7 -72 12 -57 5 -47C7 -44 8 -37 2 -35Z',
  ),
  ['gilt', repeat([-3, -2, -1, 0, 1, 2, 3], (n) => flame(n * 15, -1 - n * n * 2.6, 17))],
];

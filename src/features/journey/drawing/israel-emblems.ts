import type { Layer } from './figure';
import { arch, block, disc, flame, repeat, star } from './shapes';

export const tree = (): Layer[] => [
  ['ink', 'M-13 0Q-4 -5 -4 -22L-3 -56H3L4 -22Q4 -5 13 0Z'],
  ['ink', 'M0 -24Q-6 -36 -22 -46M0 -28Q8 -38 22 -46', 3.5],
  [
    'ink',
    disc(0, -76, 21) +
      repeat([-1, 1], (side) => disc(side * 21, -67, 19) + disc(side * 35, -52, 14)) +
      disc(0, -60, 16),
  ],
  [
    'gilt',
    disc(-35, -51, 3.2) +
      disc(-21, -70, 3.2) +
      disc(-8, -55, 3.2) +
      disc(1, -83, 3.2) +
      disc(12, -63, 3.2) +
      disc(26, -74, 3.2) +
      disc(35, -52, 3.2),
  ],
];

export const tent = (): Layer[] => [
  ['ink', 'M-50 0L-42 -26Q-16 -34 0 -56Q16 -34 42 -26L50 0Z'],
  ['ink', 'M-42 -26L-62 0M42 -26L62 0M0 -56V-63', 1.5],
  ['paper', 'M-42 -23Q0 -17 42 -23', 1.2],
  ['gilt', 'M-13 0Q-3 -14 0 -34Q3 -14 13 0Z'],
  [
    'gilt',
    star(-30, -68, 9) +
      star(2, -88, 11) +
      star(33, -70, 8) +
      star(-58, -50, 6) +
      star(60, -48, 6) +
      star(-54, -88, 6) +
      star(56, -90, 7) +
      star(-80, -72, 5) +
      star(82, -70, 5),
  ],
];

export const sinai = (): Layer[] => [
  ['ink', 'M-62 0L-38 -30L-28 -22L-10 -48H10L24 -26L34 -34L62 0Z'],
  ['paper', 'M-6 -40L-14 -24L-6 -16L-14 -5M33 -25L29 -12', 1.2],
  ['gilt', repeat([-12, 12], (x) => arch(x, -51, 22, 40))],
  ['paper', repeat([-79, -74, -69, -64, -59], (y) => `M-17 ${y}h10M7 ${y}h10`), 1.4],
];

export const jericho = (): Layer[] => [
  ['ink', block(0, 0, 80, 34) + repeat([-22, 22], (x) => block(x, -33, 6, 6))],
  [
    'ink',
    repeat(
      [-42, 42],
      (x) => block(x, 0, 22, 50) + repeat([-8.5, 0, 8.5], (by) => block(x + by, -49, 5, 7)),
    ),
  ],
  ['ink', block(0, 0, 28, 68) + repeat([-11, 0, 11], (x) => block(x, -67, 6, 8))],
  ['paper', repeat([-42, 42], (x) => arch(x, -30, 6, 12)) + arch(0, -45, 7, 14)],
  ['gilt', arch(0, 0, 18, 28)],
  ['gilt', 'M42 -31q-4 7 0 12t0 11', 1.8],
];

export const temple = (): Layer[] => [
  ['ink', block(0, 0, 112, 5) + block(0, -4, 96, 34) + block(0, -4, 54, 68)],
  ['gilt', block(0, -71, 62, 5) + repeat([-26, -13, 0, 13, 26], (x) => `M${x - 4} -75l4 -8l4 8Z`)],
  ['gilt', block(0, -6, 16, 40) + repeat([-39, 39], (x) => block(x, -37, 24, 4))],
  ['paper', repeat([-18, 18], (x) => block(x, -6, 5, 48) + block(x, -53, 9, 5))],
  ['paper', repeat([-41, -34, 34, 41], (x) => block(x, -20, 3, 10))],
];

export const altar = (): Layer[] => [
  // Elijah built it of twelve stones.
  ['ink', repeat([0, -11.5, -23], (y) => repeat([-27, -9, 9, 27], (x) => block(x, y, 16.5, 10)))],
  ['gilt', flame(0, -37, 62) + flame(-19, -37, 36) + flame(19, -37, 40)],
  ['paper', flame(0, -40, 24)],
  ['ink', 'M-28 -36.5H28', 3.5],
];

export const harp = (): Layer[] => [
  ['ink', 'M-48 0Q-38 -30 -39 -66L-33 -68Q-30 -30 -28 0Z'],
  ['ink', 'M-36 -62Q-28 -96 10 -88Q46 -82 54 -46M-36 -62Q-46 -88 -60 -70Q-68 -58 -66 -40', 3],
  [
    'ink',
    'M-57 -72q-3 22 -1 42M-49 -76q-2 18 -1 32M-24 -83q3 20 1 40M-15 -87q3 12 2 24M30 -81q5 10 6 20M41 -73q5 20 4 42M54 -46v20M-66 -40v16M10 -88v26',
    1.6,
  ],
  ['gilt', 'M-5 -66C5 -56 -9 -44 -4 -32Q10 -16 24 -32C29 -44 15 -56 25 -66M-1 -60H21', 3.5],
  ['gilt', repeat([4, 8, 12, 16], (x) => `M${x} -60V-26`), 1],
];

export const lampstand = (): Layer[] => [
  ['ink', 'M-22 0Q-20 -8 -3 -12H3Q20 -8 22 0Z' + disc(0, -19, 4.5)],
  ['ink', 'M0 -10V-70' + repeat([14, 28, 42], (r) => `M${-r} -70a${r} ${r} 0 0 0 ${2 * r} 0`), 4],
  ['ink', repeat([-42, -28, -14, 0, 14, 28, 42], (x) => block(x, -70, 10, 4))],
  ['gilt', repeat([-42, -28, -14, 0, 14, 28, 42], (x) => flame(x, -76, 17))],
];

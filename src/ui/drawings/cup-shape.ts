export const WIDTH = 84;
export const HEIGHT = 145;

// x is measured from the chalice's axis.
export const RIM = { cy: 43, rx: 31, ry: 4.5 };
export const BOWL =
  'M-31 43A31 4.5 0 0 0 31 43C28.5 49 29.5 57 27 66C23.5 79 13 88 0 88C-13 88 -23.5 79 -27 66C-29.5 57 -28.5 49 -31 43Z';
export const CROSS =
  'M-3 55H3Q1.1 58.5 1.2 62.8Q4.8 62.9 8 61V67Q4.8 65.1 1.2 65.2Q1.1 73 3 78H-3Q-1.1 73 -1.2 65.2Q-4.8 65.1 -8 67V61Q-4.8 62.9 -1.2 62.8Q-1.1 58.5 -3 55Z';
export const GLINT = 'M-24.5 51C-24.5 64 -22 74 -13 81C-19 73 -21 63 -21.5 51.6Z';
export const STEM = 'M-4.5 90Q-2 102 -4 114H4Q2 102 4.5 90Z';
export const KNOP_RIBS =
  'M-1 96.2Q-4 102 -1 107.8M1 96.2Q4 102 1 107.8M-4 96.8Q-9.5 102 -4 107.2M4 96.8Q9.5 102 4 107.2';
export const FOOT =
  'M-4.5 115C-5.5 126 -14 131 -25 134.5C-21 140 21 140 25 134.5C14 131 5.5 126 4.5 115Z';
export const FOOT_FLUTES =
  'M-1 118Q-1.5 130 -5.5 136.5M1 118Q1.5 130 5.5 136.5M-3.5 120Q-6 130 -15.5 135M3.5 120Q6 130 15.5 135';
export const PLINTH = 'M-25 134.5L-27.5 138C-23 144.5 23 144.5 27.5 138L25 134.5Z';

// These are measured from the host's centre.
export const HOST_CROSS = 'M0 -6V6M-4.5 -1.3H4.5';
export const RAYS =
  'M-14.3 4.6L-21.4 7M-15 0L-18.5 0M-14.3 -4.6L-21.4 -7M-12.1 -8.8L-15 -10.9M-8.8 -12.1L-13.2 -18.2M-4.6 -14.3L-5.7 -17.6M0 -15L0 -22.5M4.6 -14.3L5.7 -17.6M8.8 -12.1L13.2 -18.2M12.1 -8.8L15 -10.9M14.3 -4.6L21.4 -7M15 0L18.5 0M14.3 4.6L21.4 7';

const BOWL_BOTTOM = 88;
// So near to full that only an animation passes through it: 24 habits of 25 show no host.
const HOST_RISES_FROM = 0.96;

const clamp = (share: number) => (share > 0 ? Math.min(share, 1) : 0);

/** The line of the surface, the area beneath it, and how far the host has risen (0 to 1). */
export function measureCup(fill: number) {
  const lowest = BOWL_BOTTOM - RIM.ry;
  const level = lowest - clamp(fill) * (lowest - RIM.cy);
  const surface = `M${-RIM.rx} ${level}A${RIM.rx} ${RIM.ry} 0 0 0 ${RIM.rx} ${level}`;
  return {
    surface,
    filled: `${surface}V${HEIGHT}H${-RIM.rx}Z`,
    elevation: clamp((fill - HOST_RISES_FROM) / (1 - HOST_RISES_FROM)),
  };
}

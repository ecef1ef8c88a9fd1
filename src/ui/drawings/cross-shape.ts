import { polygon, times, toward, type Point } from './geometry';

export const CROSSING: Point = [0, 0];
export const MEDALLION = 17;

const HALF_WIDTH = 11;
const JOINT = 0.55;

export interface Arm {
  bearing: number;
  length: number;
  rows: number;
}

const HEAD: Arm = { bearing: 0, length: 62, rows: 3 };
const RIGHT: Arm = { ...HEAD, bearing: 90 };
const LEFT: Arm = { ...HEAD, bearing: 270 };
const SHAFT: Arm = { bearing: 180, length: 130, rows: 9 };

export const UPPER_ARMS = [LEFT, HEAD, RIGHT];

export const onArm = ({ bearing }: Arm, along: number, across = 0) =>
  toward(toward(CROSSING, bearing, along), bearing + 90, across);

const halfWidth = (arm: Arm, along: number, flare: number) =>
  HALF_WIDTH + flare * Math.max(0, 1 - (arm.length - along) / 36) ** 2;

export function outline(flare: number, border: number) {
  return polygon(
    [HEAD, RIGHT, SHAFT, LEFT].flatMap((arm) => {
      const edge = (side: number) =>
        times(21, (step) => {
          const along = HALF_WIDTH + ((arm.length - HALF_WIDTH) * step) / 20;
          return onArm(
            arm,
            along + border,
            side * (halfWidth(arm, along + border, flare) + border),
          );
        });
      return [...edge(-1), ...edge(1).reverse()];
    }),
  );
}

export interface Piece {
  d: string;
  centre: Point;
  bearing: number;
  /** The middle of the row that this piece completes. */
  seam?: Point;
  inMedallion?: boolean;
}

function rowsOf(arm: Arm, flare: number): Piece[][] {
  const depth = (arm.length - MEDALLION) / arm.rows;
  return times(arm.rows, (row) =>
    [1, -1].map((side) => {
      const near = MEDALLION + row * depth + JOINT;
      const far = near + depth - 2 * JOINT;
      const middle = (near + far) / 2;
      const edge = times(5, (step) => {
        const along = near + ((far - near) * step) / 4;
        return onArm(arm, along, side * (halfWidth(arm, along, flare) - JOINT));
      });
      return {
        d: polygon([onArm(arm, near, side * JOINT), ...edge, onArm(arm, far, side * JOINT)]),
        centre: onArm(arm, middle, (side * halfWidth(arm, middle, flare)) / 2),
        bearing: arm.bearing,
        seam: side < 0 ? onArm(arm, middle) : undefined,
      };
    }),
  );
}

function quarter(bearing: number): Piece {
  const rim = times(9, (step) => toward(CROSSING, bearing - 43 + step * 10.75, MEDALLION - 1.5));
  return {
    d: polygon([toward(CROSSING, bearing, JOINT * 1.4), ...rim]),
    centre: toward(CROSSING, bearing, 10),
    bearing,
    inMedallion: true,
  };
}

/** The forty pieces in the order in which they are laid: from the foot upwards. */
export function piecesOf(flare: number): Piece[] {
  const right = rowsOf(RIGHT, flare);
  return [
    ...rowsOf(SHAFT, flare).reverse().flat(),
    ...[225, 135, 315, 45].map(quarter),
    ...rowsOf(LEFT, flare).flatMap((row, index) => [...row, ...(right[index] ?? [])]),
    ...rowsOf(HEAD, flare).flat(),
  ];
}

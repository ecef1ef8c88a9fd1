import { curve, leaf, trace, type Layer, type Point } from '../geometry';

type Random = () => number;

/** A plant is rooted at the origin, and keeps within 32 to either side and 74 above. */
export type Shape = (random: Random, variety: number) => Layer[];

export const ROOT: Point = [0, 0];
export const GREEN = { deep: '#37633F', mid: '#54864E', pale: '#86AE68' };

export const stir = (random: Random, points: Point[]) =>
  points.map(([x, y]): Point => [x + random() * 4 - 2, y + random() * 6 - 3]);

export const stems = (heads: Point[], stroke = GREEN.mid): Layer => ({
  d: trace(heads, ([x, y]) => curve([x * 0.15, 0], [x * 0.3, y * 0.6], [x, y])),
  stroke,
  strokeWidth: 1.3,
});

export const blades = (bearings: number[], length: number, fill: string, spread = 13): Layer => ({
  d: trace(bearings, (bearing) => leaf(ROOT, bearing, length - Math.abs(bearing) * 0.2, spread)),
  fill,
});

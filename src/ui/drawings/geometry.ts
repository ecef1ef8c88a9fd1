export type Point = readonly [x: number, y: number];

/** All the shapes of one colour share a path, so that a rich drawing is still a few views. */
export interface Layer {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

const tenths = (value: number) => Math.round(value * 10) / 10;

const xy = ([x, y]: Point) => `${tenths(x)} ${tenths(y)}`;

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

export const trace = <Item>(items: readonly Item[], shape: (item: Item, index: number) => string) =>
  items.map(shape).join('');

export const cycle = <Item>(items: readonly [Item, ...Item[]], index: number) =>
  items[index % items.length] ?? items[0];

/** Bearings are in degrees, clockwise from straight up. */
export function toward([x, y]: Point, bearing: number, distance: number): Point {
  const angle = (bearing * Math.PI) / 180;
  return [x + Math.sin(angle) * distance, y - Math.cos(angle) * distance];
}

export const line = (...points: Point[]) => `M${points.map(xy).join('L')}`;

export const polygon = (points: Point[]) => `${line(...points)}Z`;

export const curve = (from: Point, pull: Point, to: Point) => `M${xy(from)}Q${xy(pull)} ${xy(to)}`;

export function disc([x, y]: Point, radius: number, height = radius) {
  const [rx, ry] = [tenths(radius), tenths(height)];
  return `M${xy([x - rx, y])}a${rx} ${ry} 0 1 1 ${2 * rx} 0a${rx} ${ry} 0 1 1 ${-2 * rx} 0Z`;
}

export function leaf(base: Point, bearing: number, length: number, spread = 36) {
  const side = (turn: number) => xy(toward(base, bearing + turn, length * 0.62));
  return `M${xy(base)}Q${side(-spread)} ${xy(toward(base, bearing, length))}Q${side(spread)} ${xy(base)}Z`;
}

export const star = (centre: Point, radius: number, waist = 0.36) =>
  polygon(times(8, (index) => toward(centre, index * 45, index % 2 ? radius * waist : radius)));

/** Numbers from 0 to 1 that repeat with the seed, so that a drawing is the same each day. */
export function scatter(seed: number) {
  let state = 104729 * (seed + 7);
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

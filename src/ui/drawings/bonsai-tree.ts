import type { BonsaiStage, Knot, Pad } from './bonsai-stages';
import {
  disc,
  leaf,
  line,
  polygon,
  scatter,
  times,
  toward,
  trace,
  type Layer,
  type Point,
} from './geometry';

const GREENS = ['#2C5238', '#3F6F47', '#5C8E55', '#88B068', '#B4CC84'] as const;
const STEPS = 6;

/** A Catmull-Rom curve through the knots. */
function smooth(knots: Knot[]): Knot[] {
  const last = knots.length - 1;
  return times(last * STEPS + 1, (step) => {
    const [index, t] = [Math.floor(step / STEPS), (step % STEPS) / STEPS];
    const blend = (axis: 0 | 1 | 2) => {
      const at = (offset: number) =>
        knots[Math.max(0, Math.min(last, index + offset))]?.[axis] ?? 0;
      const [a, b, c, d] = [at(-1), at(0), at(1), at(2)];
      return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
    };
    return [blend(0), blend(1), blend(2)];
  });
}

/** A line along a limb, from -1 at one edge to 1 at the other. */
function grain(limb: Knot[], across: number, twist = 0): Point[] {
  return limb.map((knot, index) => {
    const [before, after] = [limb[index - 1] ?? knot, limb[index + 1] ?? knot];
    const heading = Math.atan2(after[1] - before[1], after[0] - before[0]);
    const reach = knot[2] * (across + twist * Math.sin(index * 0.5 + across * 5));
    // Near the soil the roots spread level, whichever way the trunk leans.
    const tilt = Math.min(1, Math.abs(knot[1]) / 40);
    return [knot[0] - Math.sin(heading) * reach, knot[1] + Math.cos(heading) * reach * tilt];
  });
}

const strip = (limb: Knot[], from: number, to: number, twist = 0) =>
  polygon([...grain(limb, from, twist), ...grain(limb, to, twist).reverse()]);

function wood({ limbs, green, blossom, pads }: BonsaiStage): Layer[] {
  const [trunk = [], ...branches] = limbs.map(smooth);
  if (green) return [{ d: strip(trunk, -1, 1), fill: GREENS[3] }];
  const furrows = pads ? [-0.6, -0.15, 0.25, 0.65] : [];
  return [
    { d: trace(branches, (branch) => strip(branch, -1, 1)), fill: '#6F4C32' },
    { d: strip(trunk, -1, 1), fill: '#835C3D' },
    { d: strip(trunk, 0.35, 1), fill: '#61412A' },
    { d: strip(trunk, -0.8, -0.4, 0.1), fill: '#A37B54' },
    { d: blossom ? strip(trunk, -0.25, 0.15, 0.22) : '', fill: '#DCC9A8' },
    {
      d: trace(furrows, (across) => line(...grain(trunk, across, 0.14))),
      stroke: '#44291A',
      strokeWidth: 0.6,
      opacity: 0.5,
    },
  ];
}

function foliage(pads: Pad[], blossom = false): Layer[] {
  const random = scatter(3);
  /** Places in each cloud's dome. The higher the `light`, the nearer they keep to its sunny top. */
  const places = (density: number, light: number) =>
    pads.flatMap(([x, y, radius]) => {
      const count = Math.round(radius * density);
      return times(count, (index): Point => {
        const across = ((index + random()) / count) * (2 - light * 0.55) - 1;
        const dome = Math.sqrt(1 - across ** 2) * radius * 0.52;
        return [x + across * radius * 0.9, y - dome * (light + (1 - light) * random())];
      });
    });
  const sprig = (place: Point) => {
    const lean = random() * 60 - 30;
    return trace([-62, 0, 62], (turn) => leaf(place, lean + turn, 5.8, 44));
  };
  const mass = ([x, y, radius]: Pad) =>
    disc([x, y - radius * 0.24], radius * 0.66, radius * 0.3) +
    trace([-0.52, 0, 0.52], (across) =>
      disc([x + across * radius, y - radius * 0.07], radius * 0.46, radius * 0.17),
    );
  const flowers = blossom ? places(0.3, 0.1) : [];
  const petals = (centre: Point) =>
    times(5, (index) => disc(toward(centre, index * 72, 1.7), 1.3)).join('');
  return [
    { d: trace(pads, mass), fill: GREENS[0] },
    { d: trace(places(1.1, 0), sprig), fill: GREENS[1] },
    { d: trace(places(0.8, 0.35), sprig), fill: GREENS[2] },
    { d: trace(places(0.5, 0.66), sprig), fill: GREENS[3] },
    { d: trace(places(0.16, 0.88), sprig), fill: GREENS[4] },
    { d: trace(flowers, (flower, index) => (index % 2 ? petals(flower) : '')), fill: '#F2B9C6' },
    { d: trace(flowers, (flower, index) => (index % 2 ? '' : petals(flower))), fill: '#FFF0EE' },
    { d: trace(flowers, (flower) => disc(flower, 0.8)), fill: '#C9607F' },
  ];
}

export function treeLayers(stage: BonsaiStage): Layer[] {
  const { leaves = [], pads = [] } = stage;
  return [
    ...wood(stage),
    {
      d: trace(leaves, ([x, y, bearing, length]) => leaf([x, y], bearing, length, 46)),
      fill: GREENS[2],
      stroke: GREENS[1],
      strokeWidth: 0.6,
    },
    {
      d: trace(leaves, ([x, y, bearing, length]) =>
        line([x, y], toward([x, y], bearing, length * 0.75)),
      ),
      stroke: GREENS[4],
      strokeWidth: 0.7,
    },
    ...foliage(pads, stage.blossom),
  ];
}

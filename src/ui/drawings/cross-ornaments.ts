import { CROSSING, onArm, UPPER_ARMS, type Arm, type Piece } from './cross-shape';
import type { CrossStyle } from './cross-styles';
import {
  curve,
  disc,
  leaf,
  polygon,
  star,
  times,
  toward,
  trace,
  type Layer,
  type Point,
} from './geometry';

const PEARL = '#FFFBF0';
const RING = 39;
const DIAGONALS = [315, 45, 225, 135];

const ENDS = {
  knob: (arm: Arm) => disc(onArm(arm, arm.length + 7), 5.5),
  trefoil: (arm: Arm) =>
    trace([-9, 9], (across) => disc(onArm(arm, arm.length + 4.5, across), 6)) +
    disc(onArm(arm, arm.length + 9), 7.5),
  lily: (arm: Arm) =>
    trace([-58, 58, 0], (turn) =>
      leaf(onArm(arm, arm.length + 1), arm.bearing + turn, turn ? 18 : 22, 46),
    ),
};

const MOTIFS: Record<CrossStyle['motif'], (piece: Piece, index: number) => string> = {
  grain: ({ centre, bearing, inMedallion }, index) =>
    trace([-2, 1.6], (offset) => {
      const along = inMedallion ? bearing + 90 : bearing;
      const middle = toward(centre, along + 90, offset);
      const reach = 2.4 + ((index + offset + 2) % 2);
      const pull = toward(middle, along + 90, (index % 3) * 1.3 - 1.3);
      return curve(toward(middle, along, reach), pull, toward(middle, along, -reach));
    }),
  knot: ({ centre }) => trace(DIAGONALS, (bearing) => leaf(centre, bearing, 5.2, 48)),
  stud: ({ centre }) => disc(centre, 1.6),
  lozenge: ({ centre }) => star(centre, 3.2, 0.6),
  star: ({ centre }) => star(centre, 4),
  gem: ({ centre, inMedallion }) => (inMedallion ? star(centre, 3.4) : ''),
};

export function inlayOf({ motif, inlay }: CrossStyle, laid: Piece[]): Layer {
  const d = trace(laid, MOTIFS[motif]);
  const cut = motif === 'grain' || motif === 'knot';
  return cut ? { d, stroke: inlay, strokeWidth: 0.6 } : { d, fill: inlay, opacity: 0.9 };
}

export function jewels({ jewel, frame }: CrossStyle, places: Point[], radius: number): Layer[] {
  if (!jewel) return [];
  const glint = (place: Point) => disc(toward(place, 320, radius * 0.4), radius * 0.28);
  return [
    {
      d: trace(places, (place) => disc(place, radius + 1.1)),
      fill: frame.light,
      stroke: frame.edge,
      strokeWidth: 0.4,
    },
    { d: trace(places, (place) => disc(place, radius)), fill: jewel },
    { d: trace(places, glint), fill: PEARL, opacity: 0.85 },
  ];
}

/** Stones and pearls by turns, one for each finished row. */
export function rowJewels(style: CrossStyle, laid: Piece[]): Layer[] {
  if (style.motif !== 'gem') return [];
  const seams = laid.flatMap(({ seam }) => (seam ? [seam] : []));
  const every = (parity: number) => seams.filter((_, index) => index % 2 === parity);
  return [...jewels(style, every(0), 3.2), ...jewels({ ...style, jewel: PEARL }, every(1), 2)];
}

export const endJewels = (style: CrossStyle) =>
  jewels(
    style,
    UPPER_ARMS.map((arm) => onArm(arm, arm.length + (style.ends === 'knob' ? 7.5 : 10))),
    2.2,
  );

const STAR_COURSES = [
  { radius: 66, seats: 3, step: 15, size: 4.8 },
  { radius: 77, seats: 7, step: 9.5, size: 3.6 },
  { radius: 86, seats: 11, step: 7.4, size: 2.8 },
];
const SEATED = 4 * STAR_COURSES.reduce((sum, { seats }) => sum + seats, 0);

/** Three courses between the arms hold ten years' stars. Later ones close into an outer circle. */
function starsOf(count: number) {
  const seated = STAR_COURSES.flatMap(({ radius, seats, step, size }) =>
    times(seats, (seat) => Math.ceil(seat / 2) * (seat % 2 ? step : -step)).flatMap((turn) =>
      [-45 - turn, 45 + turn, -135 - turn, 135 + turn].map((bearing) => ({
        bearing,
        radius,
        size,
      })),
    ),
  );
  const more = Math.max(0, count - SEATED);
  const outer = times(more, (index) => ({
    bearing: -168 + (336 * (index + 0.5)) / more,
    radius: 92,
    size: 2,
  }));
  return trace([...seated.slice(0, count), ...outer], ({ bearing, radius, size }) =>
    star(toward(CROSSING, bearing, radius), size),
  );
}

const raysOf = (reach: number) =>
  trace(DIAGONALS, (diagonal) =>
    trace([-21, -14, -7, 0, 7, 14, 21], (turn) => {
      const at = (offset: number, distance: number) =>
        toward(CROSSING, diagonal + turn + offset, distance);
      return polygon([
        CROSSING,
        at(-2.6, 36),
        at(0, reach - Math.abs(turn) * 0.3 - (turn % 2 ? 6 : 0)),
        at(2.6, 36),
      ]);
    }),
  );

/** What stands behind the cross: its glory, ring, finials and steps. */
export function settingOf(style: CrossStyle, metal: string, gilt: string): Layer[] {
  const { frame, ring, rays, ends, stars = 0 } = style;
  const edged = { fill: metal, stroke: frame.edge, strokeWidth: 0.8 };
  const circle = ring ? disc(CROSSING, RING) : '';
  const pearled = style.motif === 'gem';
  const beads = times(ring ? 40 : 0, (index) =>
    disc(toward(CROSSING, index * 9, RING), pearled ? 1.9 : 1.2),
  );
  return [
    { d: rays ? raysOf(stars ? 59 : 72) : '', fill: gilt, opacity: 0.85 },
    { d: starsOf(stars), fill: gilt },
    { d: circle, stroke: frame.edge, strokeWidth: 8 },
    { d: circle, stroke: frame.body, strokeWidth: 6.5 },
    { d: beads.join(''), fill: pearled ? PEARL : frame.light },
    { d: ends ? trace(UPPER_ARMS, ENDS[ends]) : '', ...edged },
    { d: 'M-43 150v-6h86v6ZM-34 144v-6h68v6ZM-26 138v-6h52v6Z', ...edged, fill: frame.body },
    { d: 'M-41.5 145.4h83M-32.5 139.4h65M-24.5 133.4h49', stroke: frame.light, strokeWidth: 1.4 },
  ];
}

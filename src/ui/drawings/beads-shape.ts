import type { BeadKind } from '../../domain/prayer/bead-order';

export const BEADS_WIDTH = 300;
export const LOOP_RADIUS = 132;

const MIDDLE = BEADS_WIDTH / 2;
const LARGEST_SMALL_BEAD = 7.5;

/** A bead's radius, and the length of chain that it takes, in small beads' radii. */
const SIZES: Record<BeadKind, { radius: number; chain: number }> = {
  small: { radius: 1, chain: 2.6 },
  large: { radius: 1.4, chain: 5.2 },
  gap: { radius: 0, chain: 2.6 },
  centre: { radius: 1.8, chain: 6.4 },
  medal: { radius: 2.2, chain: 0 },
  cross: { radius: 3.2, chain: 0 },
};

export interface BeadSpot {
  kind: BeadKind;
  x: number;
  y: number;
  radius: number;
}

/** The loop runs clockwise from the centrepiece at its foot, and the pendant hangs below. */
export function layOutBeads(beads: readonly BeadKind[]): { spots: BeadSpot[]; height: number } {
  const centre = beads.indexOf('centre');
  const loop = beads.slice(centre);
  const chain = loop.reduce((sum, kind) => sum + SIZES[kind].chain, 0);
  const unit = Math.min((2 * Math.PI * LOOP_RADIUS) / chain, LARGEST_SMALL_BEAD);

  let along = -SIZES.centre.chain / 2;
  const spots = loop.map((kind) => {
    const angle = (2 * Math.PI * (along + SIZES[kind].chain / 2)) / chain;
    along += SIZES[kind].chain;
    return {
      kind,
      x: MIDDLE - LOOP_RADIUS * Math.sin(angle),
      y: MIDDLE + LOOP_RADIUS * Math.cos(angle),
      radius: SIZES[kind].radius * unit,
    };
  });

  let foot = MIDDLE + LOOP_RADIUS + SIZES.centre.radius * unit;
  for (const kind of beads.slice(0, centre).reverse()) {
    const radius = SIZES[kind].radius * unit;
    const link = kind === 'small' && spots[0]?.kind === 'small' ? 2.5 : 4.5;
    spots.unshift({ kind, x: MIDDLE, y: foot + link + radius, radius });
    foot += link + 2 * radius;
  }
  return { spots, height: foot + 8 };
}

const oval = (x: number, y: number, across: number, down: number) =>
  `M${x - across} ${y}a${across} ${down} 0 1 0 ${2 * across} 0a${across} ${down} 0 1 0 ${-2 * across} 0Z`;

export function outlineOf({ kind, x, y, radius }: BeadSpot): string {
  if (kind === 'centre') {
    const across = radius * 0.85;
    return `M${x} ${y - radius}l${across} ${radius}l${-across} ${radius}l${-across} ${-radius}Z`;
  }
  if (kind !== 'cross') return oval(x, y, radius * (kind === 'medal' ? 0.74 : 1), radius);

  const [beam, head, arm] = [radius * 0.26, radius * 0.46, radius * 0.5];
  const shaft = 2 * radius - head - beam;
  const right = `h${beam}v${head}h${arm}v${beam}h${-arm}v${shaft}`;
  const left = `h${-beam}v${-shaft}h${-arm}v${-beam}h${arm}`;
  return `M${x - beam / 2} ${y - radius}${right}${left}Z`;
}

import type { GardenColours } from './garden-colours';
import { curve, disc, leaf, scatter, times, trace, type Layer, type Point } from './geometry';

function wall({ stone, mortar, roof }: GardenColours): Layer[] {
  const joints = times(26, (index) =>
    index === 12 || index === 13 ? '' : `M${index * 14 + 2} 129v6m7 0v6`,
  );
  return [
    {
      d: 'M0 128H162V116a18 18 0 0 1 36 0v12H360v14H191V117a11 11 0 0 0 -22 0v25H0Z',
      fill: stone,
      stroke: mortar,
      strokeWidth: 0.7,
    },
    {
      d: `${joints.join('')}M0 135H169M191 135H360M162 120h7M191 120h7M166 105l5 5M194 105l-5 5M180 98v8`,
      stroke: mortar,
      strokeWidth: 0.6,
    },
    { d: 'M0 127.5H161M199 127.5H360', stroke: roof, strokeWidth: 2.4 },
    { d: 'M180 97v-9M177 91h6', stroke: '#C49A36', strokeWidth: 1.5 },
  ];
}

function ivy({ ivy: greens }: GardenColours): Layer[] {
  const random = scatter(9);
  const clumps: [number, number, number][] = [
    [14, 134, 26],
    [44, 137, 16],
    [112, 139, 13],
    [158, 128, 7],
    [203, 133, 8],
    [252, 139, 12],
    [322, 137, 17],
    [350, 133, 24],
  ];
  return greens.map((fill, shade) => ({
    fill,
    d: trace(clumps, ([x, y, reach]) =>
      times(Math.round((reach + 6) * (shade ? 0.9 : 1.8)), () => {
        const across = random() * 2 - 1;
        const height = (146 - y) * 1.7 * Math.sqrt(1 - across ** 2) * random();
        return leaf([x + across * reach, 146 - height], across * 50 + random() * 70 - 35, 7, 48);
      }).join(''),
    ),
  }));
}

/** The path from the gate, and a bird bath and a bench to either side. */
function furnishings({ flagstone, stone, mortar, water, roof }: GardenColours): Layer[] {
  const flags = times(10, (step) =>
    disc(
      [180 + Math.sin(step * 2.2) * (2 + step * 0.5), 147 + step * 9 + step ** 2],
      8 + step * 0.9,
      2.2 + step * 0.5,
    ),
  );
  const edged = { fill: stone, stroke: mortar, strokeWidth: 0.7 };
  return [
    { d: flags.join(''), fill: flagstone },
    { d: 'M20 186q7 -3 6 -16h6q-1 13 6 16ZM13 164q3 8 16 8t16 -8Z', ...edged },
    { d: disc([29, 164], 16, 3.4), ...edged },
    { d: disc([29, 164], 13, 2.1), fill: water },
    {
      d: 'M314 161h34M314 166h34M311 173h40M316 159v23M346 159v23',
      stroke: roof,
      strokeWidth: 2.6,
    },
  ];
}

/** The wall and all within it but the plants. */
export function closeLayers(colours: GardenColours): Layer[] {
  const random = scatter(2);
  const tufts = times(46, (index) => {
    const [x, y] = [((index * 0.618) % 1) * 360, 152 + random() * 164];
    return trace([-3, 0.5, 3.5], (lean) =>
      curve([x + lean / 3, y], [x + lean / 3, y - 3], [x + lean, y - 6 + Math.abs(lean) / 2]),
    );
  });
  return [
    { d: 'M0 141H360V320H0Z', fill: colours.lawn },
    ...wall(colours),
    { d: 'M0 208Q90 196 180 204T360 202V320H0Z', fill: colours.terraces[0] },
    { d: 'M0 260Q90 268 180 261T360 264V320H0Z', fill: colours.terraces[1] },
    { d: tufts.join(''), stroke: colours.grass, strokeWidth: 0.8 },
    ...ivy(colours),
    ...furnishings(colours),
  ];
}

/** Turned earth and a shoot, where the next plant will stand. */
export const seedbed = ([x, y]: Point): Layer[] => [
  { d: `M${x - 19} ${y - 3}q19 -13 38 0q-19 6 -38 0Z`, fill: '#7A5B3C' },
  { d: curve([x, y - 7], [x - 2, y - 14], [x, y - 20]), stroke: '#54864E', strokeWidth: 1.5 },
  { d: leaf([x, y - 19], -62, 13, 46) + leaf([x, y - 20], 50, 15, 46), fill: '#649A56' },
];

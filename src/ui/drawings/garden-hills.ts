import type { Species } from '../../domain/progress/garden';
import { gardenColours, type GardenColours } from './garden-colours';
import { disc, leaf, line, scatter, star, times, trace, type Layer, type Point } from './geometry';

const BLOOMS: Record<Species, string> = {
  olive: '#5C7F5C',
  wheat: '#EDC65E',
  iris: '#8068C0',
  lily: '#FFFDF6',
  rose: '#D9647A',
};

/** More than this would only hide one another. */
const MOST_IN_MEADOW = 700;

function heavens(dark: boolean): Layer[] {
  const random = scatter(11);
  if (dark) {
    const stars = times(26, (index) =>
      star([index * 14 + random() * 10, 5 + random() * 46], 0.9 + random() * 1.5),
    );
    return [
      { d: stars.join(''), fill: '#EFE8D8', opacity: 0.7 },
      { d: 'M72 16a13 13 0 1 0 12 19a11.5 11.5 0 0 1 -12 -19Z', fill: '#F3E4B6' },
    ];
  }
  return [
    { d: disc([74, 50], 32), fill: '#FBE9B0', opacity: 0.5 },
    { d: disc([74, 50], 19), fill: '#F6D987' },
    {
      d: 'M132 30h46M148 24h20M304 20h34M296 26h24',
      stroke: '#FFFDF8',
      strokeWidth: 6,
      opacity: 0.7,
    },
    {
      d: 'M196 36q3 -3 5 1q2 -4 5 -1M210 28q2 -2 4 1q2 -3 4 -1',
      stroke: '#7C8479',
      strokeWidth: 0.8,
    },
  ];
}

function chapel({ cypress, stone, mortar, roof, window }: GardenColours): Layer[] {
  const trees: [number, number, number][] = [
    [236, 71, 28],
    [245, 70, 21],
    [304, 70, 31],
    [314, 72, 22],
    [22, 82, 22],
    [30, 82, 16],
  ];
  return [
    { d: trace(trees, ([x, y, height]) => leaf([x, y], 0, height, 24)), fill: cypress },
    { d: 'M272 69V55h24v14Z', fill: mortar },
    { d: 'M252 69V53l11 -9l11 9v16ZM284 69V38h10v31Z', fill: stone },
    { d: 'M263 43h21v12h-8ZM282 38.5l7 -9l7 9Z', fill: roof },
    { d: 'M251 53.5l12 -10l12 10.5', stroke: roof, strokeWidth: 1.6 },
    {
      d: `M260 69v-7a3 3 0 0 1 6 0v7ZM287.2 47v-4a1.8 1.8 0 0 1 3.6 0v4Z${disc([263, 53], 2)}`,
      fill: window,
    },
    { d: 'M289 29v-7M286.6 24.4h4.8', stroke: window, strokeWidth: 0.9 },
  ];
}

/** Each plant that is not in the bed is one flower on the hillside. */
function meadow(plants: readonly Species[], dark: boolean): Layer[] {
  const random = scatter(5);
  const smallest = 1.6 - Math.min(0.7, plants.length / 500);
  const flowers = plants.slice(0, MOST_IN_MEADOW).map((species, index) => {
    const [x, depth] = [((index * 0.618) % 1) * 352 + random() * 8, random()];
    const top = 88 - x * 0.035;
    const place: Point = [x, top + depth * (122 - top)];
    return { species, place, size: smallest + depth * 1.3 };
  });
  return [
    {
      d: trace(flowers, ({ place, size }) => line(place, [place[0], place[1] + size * 2.6])),
      stroke: '#54864E',
      strokeWidth: 0.6,
    },
    ...Object.entries(BLOOMS).map(([kind, fill]) => ({
      d: trace(flowers, ({ species, place, size }) => (species === kind ? disc(place, size) : '')),
      fill,
      opacity: dark ? 0.75 : 1,
    })),
  ];
}

export function hillLayers(distant: readonly Species[], dark: boolean): Layer[] {
  const colours = gardenColours(dark);
  return [
    ...heavens(dark),
    { d: 'M0 62Q30 50 66 63T140 58T220 60T300 52T360 56V140H0Z', fill: colours.far },
    { d: 'M0 78Q50 76 100 80T200 71T290 66T360 73V140H0Z', fill: colours.hill },
    { d: 'M0 96Q70 86 160 100T360 94V142H0Z', fill: colours.field },
    ...chapel(colours),
    ...meadow(distant, dark),
  ];
}

import type { BonsaiStage } from './bonsai-stages';
import { disc, scatter, times, type Layer } from './geometry';

const CLAY = { body: '#B4704A', rim: '#C9875D', shade: '#8E5336', mark: '#EBC7A0' };
const GLAZE = { body: '#3D6079', rim: '#557C96', shade: '#2B465B', mark: '#E4C169' };

const SEEDS: Record<'whole' | 'husk', Layer[]> = {
  whole: [
    {
      d: 'M2 -23C12 -16 12 -2 0 -1C-12 -2 -10 -17 2 -23Z',
      fill: '#C79552',
      stroke: '#7A5433',
      strokeWidth: 0.8,
    },
    { d: 'M2 -22Q5 -12 1 -2', stroke: '#7A5433', strokeWidth: 0.7 },
    { d: 'M-2 -17Q-6 -13 -5.5 -8', stroke: '#F0D6A4', strokeWidth: 1.4 },
  ],
  husk: [
    { d: 'M7 -5Q10 -14 20 -11Q18 -3 7 -5Z', fill: '#C79552', stroke: '#7A5433', strokeWidth: 0.7 },
  ],
};

const STONE: Layer[] = [
  { d: 'M25 0L27 -10L34 -16L41 -13L46 -5L46 1Z', fill: '#8B8D80' },
  { d: 'M25 0L27 -10L34 -16L36 -8L33 0Z', fill: '#B2B3A4' },
];

/** The pot and its soil, which stand in front of the tree's foot. */
export function potLayers({ pot: { radius, glazed }, seed, stone, pads }: BonsaiStage): Layer[] {
  const { body, rim, shade, mark } = glazed ? GLAZE : CLAY;
  const random = scatter(radius);
  const [lip, foot] = [radius - 3, radius - 13];
  const tufts = (count: number, size: number) =>
    times(count, (index) => {
      const across = ((index + random()) / count) * 1.8 - 0.9;
      const width = size * (0.6 + random());
      return disc(
        [across * lip, 2 - (1 - across ** 2) * (2 + random() * 4.5)],
        width,
        width * 0.55,
      );
    }).join('');
  return [
    ...(seed ? SEEDS[seed] : []),
    ...(stone ? STONE : []),
    { d: `M${-lip} 4Q0 -15 ${lip} 4Z`, fill: pads ? '#47693C' : '#5E4430' },
    { d: tufts(20, pads ? 3.6 : 1.3), fill: pads ? '#668C4C' : '#80603F' },
    { d: tufts(12, pads ? 1.9 : 0.9), fill: pads ? '#9BB869' : '#B0916A' },
    { d: disc([0, 31], radius + 6, 2.6), fill: '#000000', opacity: 0.13 },
    { d: `M${-foot} 25h13l-2 6h-10ZM${foot} 25h-13l2 6h10Z`, fill: shade },
    {
      d: `M${-lip} 7H${lip}Q${lip - 1} 27 ${foot} 27H${-foot}Q${1 - lip} 27 ${-lip} 7Z`,
      fill: body,
    },
    {
      d: `M${-lip} 7H${lip}Q${lip - 1} 27 ${foot} 27h-9Q${lip - 9} 24 ${lip - 8} 10.5H${0.4 - lip}Z`,
      fill: shade,
      opacity: 0.7,
    },
    { d: `M${1 - radius} 5.5H${radius - 1}`, stroke: rim, strokeWidth: 5 },
    { d: `M0 13.5v10M-3.4 17h6.8`, stroke: mark, strokeWidth: 1.2 },
    {
      d: glazed ? `M10 18.5H${foot - 6}M-10 18.5H${6 - foot}` : '',
      stroke: mark,
      strokeWidth: 0.5,
    },
  ];
}

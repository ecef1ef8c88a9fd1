import { memo, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import { endJewels, inlayOf, jewels, rowJewels, settingOf } from './cross-ornaments';
import { CROSSING, MEDALLION, outline, piecesOf, type Piece } from './cross-shape';
import { crossStyle } from './cross-styles';
import { disc, trace, type Layer } from './geometry';
import { Layers } from './layers';

const LIGHT = { bed: '#D3C6A8', socket: '#FFFDF8', gilt: '#C49A36', glow: 0.42 };
const DARK = { bed: '#5A513E', socket: '#242018', gilt: '#E4C169', glow: 0.2 };

interface CrossProps {
  tier: number;
  /** How many of the forty are laid. */
  pieces: number;
  width: number;
  dark: boolean;
}

function crossLayers({ tier, pieces, dark }: CrossProps, metal: string): Layer[] {
  const style = crossStyle(tier);
  const { bed, socket, gilt } = dark ? DARK : LIGHT;
  const edged = { fill: metal, stroke: style.frame.edge, strokeWidth: 0.8 };
  const all = piecesOf(style.flare);

  function mosaic(part: Piece[]): Layer[] {
    const laid = part.filter((piece) => all.indexOf(piece) < pieces);
    const shadeOf = (index: number) => (index + Math.floor(index / 4)) % style.pieces.length;
    return [
      { d: trace(part, ({ d }) => d), fill: socket },
      { d: trace(part, ({ d }) => d), fill: style.pieces[0], opacity: 0.12 },
      {
        d: trace(laid, ({ d }) => d),
        stroke: style.ends === 'lily' ? style.frame.light : style.frame.edge,
        strokeWidth: 1.2,
      },
      ...style.pieces.map((fill, shade) => ({
        d: trace(laid, ({ d }, index) => (shadeOf(index) === shade ? d : '')),
        fill,
      })),
      inlayOf(style, laid),
      ...rowJewels(style, laid),
    ];
  }

  return [
    ...settingOf(style, metal, gilt),
    { d: outline(style.flare, 3), ...edged },
    { d: outline(style.flare, 0), fill: bed, stroke: style.frame.edge, strokeWidth: 0.5 },
    ...mosaic(all.filter((piece) => !piece.inMedallion)),
    { d: disc(CROSSING, MEDALLION + 1.6), ...edged },
    { d: disc(CROSSING, MEDALLION - 1), fill: bed, stroke: style.frame.edge, strokeWidth: 0.5 },
    ...mosaic(all.filter((piece) => piece.inMedallion)),
    ...jewels(style, [CROSSING], 4.4),
    ...endJewels(style),
  ];
}

/** A cross of forty pieces. It is decoration: put its figures in words beside it. */
export const Cross = memo(function Cross(props: CrossProps) {
  const id = useId();
  const { tier, width, dark } = props;
  const { light, body } = crossStyle(tier).frame;
  return (
    <Svg width={width} height={(width * 248) / 190} viewBox="-95 -95 190 248" aria-hidden>
      <Defs>
        <LinearGradient id={`${id}metal`} x1="0" y1="0" x2="1" y2="1">
          {[body, light, body, light, body, body].map((colour, index) => (
            <Stop key={index} offset={index / 5} stopColor={colour} />
          ))}
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.25} stopColor="#F0CF78" stopOpacity={(dark ? DARK : LIGHT).glow} />
          <Stop offset={1} stopColor="#F0CF78" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={95} fill={`url(#${id}glow)`} />
      <Layers layers={crossLayers(props, `url(#${id}metal)`)} />
    </Svg>
  );
});

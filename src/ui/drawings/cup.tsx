import { useId } from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {
  BOWL,
  CROSS,
  FOOT,
  FOOT_FLUTES,
  GLINT,
  HEIGHT,
  HOST_CROSS,
  KNOP_RIBS,
  PLINTH,
  RAYS,
  RIM,
  STEM,
  WIDTH,
  measureCup,
} from './cup-shape';

const GILDING = [
  '#B3842A',
  '#E4C169',
  '#FAEBB4',
  '#E8C66C',
  '#D5A944',
  '#BC8C2B',
  '#9C7020',
  '#C0953B',
];
// Deeper than the gilding and without its highlight, so that the level shows in a small cup.
const FILLING = ['#A9761A', '#D9A634', '#C8922A', '#A9761A', '#8F6214'];
const ENGRAVING = '#75540F';
const LIGHT = { line: '#85631A', empty: '#FFFCF2', inside: '#F1E4BE', rays: '#B8892B' };
const DARK = { line: '#D9B45B', empty: '#332C1C', inside: '#1B1810', rays: '#E4C169' };

interface CupProps {
  /** From 0 to 1. Any fraction is drawn, so a caller can animate it. */
  fill: number;
  /** The height in points. */
  size: number;
  dark: boolean;
}

/** A chalice that fills with gold. It is decoration: put its figures in words beside it. */
export function Cup({ fill, size, dark }: CupProps) {
  const id = useId();
  const url = (name: string) => `url(#${id}${name})`;
  const { line, empty, inside, rays } = dark ? DARK : LIGHT;
  const { surface, filled, elevation } = measureCup(fill);

  return (
    <Svg
      width={(size * WIDTH) / HEIGHT}
      height={size}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      aria-hidden
    >
      <Defs>
        <LinearGradient id={`${id}gold`} x1="0" y1="0" x2="1" y2="0">
          {GILDING.map((colour, index) => (
            <Stop key={colour} offset={index / (GILDING.length - 1)} stopColor={colour} />
          ))}
        </LinearGradient>
        <LinearGradient id={`${id}filling`} x1="0" y1="0" x2="1" y2="0">
          {FILLING.map((colour, index) => (
            <Stop key={index} offset={index / (FILLING.length - 1)} stopColor={colour} />
          ))}
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0.4} stopColor="#F0CF78" stopOpacity={0.55} />
          <Stop offset={1} stopColor="#F0CF78" stopOpacity={0} />
        </RadialGradient>
        <ClipPath id={`${id}bowl`}>
          <Path d={BOWL} />
        </ClipPath>
        <ClipPath id={`${id}filled`}>
          <Path d={filled} />
        </ClipPath>
      </Defs>
      {/* The chalice stands in the middle, and settles to make room for the host. */}
      <G
        transform={`translate(${WIDTH / 2} ${-18 * (1 - elevation)})`}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <G fill={url('gold')} stroke={LIGHT.line} strokeWidth={0.9}>
          <Path d={STEM} />
          <Path d={PLINTH} />
          <Path d={FOOT} />
          <Rect x={-7.5} y={87} width={15} height={4.5} rx={2.2} />
          <Rect x={-6.5} y={112} width={13} height={3.4} rx={1.7} />
          <Ellipse cy={102} rx={9.5} ry={6} />
        </G>
        <Path
          d={KNOP_RIBS + FOOT_FLUTES}
          fill="none"
          stroke={ENGRAVING}
          strokeWidth={0.6}
          opacity={0.5}
        />
        <Path d={BOWL} fill={empty} />
        <Path d={CROSS} fill={rays} />
        <G clipPath={url('filled')}>
          <Path d={BOWL} fill={url('filling')} />
          <Path d={CROSS} fill={ENGRAVING} transform="translate(0.5 0.6)" />
          <Path d={CROSS} fill="#FFF4CC" />
        </G>
        <G clipPath={url('bowl')}>
          <Path d={surface} fill="none" stroke={line} strokeWidth={1.6} />
        </G>
        <Path d={GLINT} fill="#FFF4CC" opacity={0.4} />
        <Path d={BOWL} fill="none" stroke={line} strokeWidth={1.4} />
        <Ellipse {...RIM} fill={inside} />
        <Ellipse {...RIM} fill="#B3842A" opacity={elevation} />
        <Ellipse {...RIM} fill="none" stroke={line} strokeWidth={1.4} />
        <G opacity={elevation} transform={`translate(0 ${46 - 22 * elevation})`}>
          <Circle r={24} fill={url('glow')} />
          <Path d={RAYS} stroke={rays} strokeWidth={1.1} />
          <Circle r={11.5} fill="#FFFCF2" stroke={rays} strokeWidth={1.1} />
          <Path d={HOST_CROSS} stroke="#C0953B" strokeWidth={1.3} />
        </G>
      </G>
    </Svg>
  );
}

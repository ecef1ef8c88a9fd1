import { memo, useId } from 'react';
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

type Palette = typeof LIGHT;

const formatUrl = (idPrefix: string, name: string) => `url(#${idPrefix}${name})`;

// `fill` changes on each animation frame. The memoised parts skip those renders.

const StaticDefinitions = memo(function StaticDefinitions({ idPrefix }: { idPrefix: string }) {
  return (
    <Defs>
      <LinearGradient id={`${idPrefix}gold`} x1="0" y1="0" x2="1" y2="0">
        {GILDING.map((colour, index) => (
          <Stop key={colour} offset={index / (GILDING.length - 1)} stopColor={colour} />
        ))}
      </LinearGradient>
      <LinearGradient id={`${idPrefix}filling`} x1="0" y1="0" x2="1" y2="0">
        {FILLING.map((colour, index) => (
          <Stop key={index} offset={index / (FILLING.length - 1)} stopColor={colour} />
        ))}
      </LinearGradient>
      <RadialGradient id={`${idPrefix}glow`}>
        <Stop offset={0.4} stopColor="#F0CF78" stopOpacity={0.55} />
        <Stop offset={1} stopColor="#F0CF78" stopOpacity={0} />
      </RadialGradient>
      <ClipPath id={`${idPrefix}bowl`}>
        <Path d={BOWL} />
      </ClipPath>
    </Defs>
  );
});

interface PartProps {
  idPrefix: string;
  palette: Palette;
}

const StemAndBowl = memo(function StemAndBowl({ idPrefix, palette }: PartProps) {
  return (
    <>
      <G fill={formatUrl(idPrefix, 'gold')} stroke={LIGHT.line} strokeWidth={0.9}>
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
      <Path d={BOWL} fill={palette.empty} />
      <Path d={CROSS} fill={palette.rays} />
      <G clipPath={formatUrl(idPrefix, 'filled')}>
        <Path d={BOWL} fill={formatUrl(idPrefix, 'filling')} />
        <Path d={CROSS} fill={ENGRAVING} transform="translate(0.5 0.6)" />
        <Path d={CROSS} fill="#FFF4CC" />
      </G>
    </>
  );
});

const RimAndHost = memo(function RimAndHost({
  idPrefix,
  palette,
  elevation,
}: PartProps & { elevation: number }) {
  const { line, inside, rays } = palette;
  return (
    <>
      <Path d={GLINT} fill="#FFF4CC" opacity={0.4} />
      <Path d={BOWL} fill="none" stroke={line} strokeWidth={1.4} />
      <Ellipse {...RIM} fill={inside} />
      <Ellipse {...RIM} fill="#B3842A" opacity={elevation} />
      <Ellipse {...RIM} fill="none" stroke={line} strokeWidth={1.4} />
      <G opacity={elevation} transform={`translate(0 ${46 - 22 * elevation})`}>
        <Circle r={24} fill={formatUrl(idPrefix, 'glow')} />
        <Path d={RAYS} stroke={rays} strokeWidth={1.1} />
        <Circle r={11.5} fill="#FFFCF2" stroke={rays} strokeWidth={1.1} />
        <Path d={HOST_CROSS} stroke="#C0953B" strokeWidth={1.3} />
      </G>
    </>
  );
});

interface CupProps {
  /** From 0 to 1. Any fraction is drawn, so a caller can animate it. */
  fill: number;
  /** The height in points. */
  size: number;
  dark: boolean;
}

/** A chalice that fills with gold. It is decoration: put its figures in words beside it. */
export function Cup({ fill, size, dark }: CupProps) {
  const idPrefix = useId();
  const palette = dark ? DARK : LIGHT;
  const { surface, filled, elevation } = measureCup(fill);

  return (
    <Svg
      width={(size * WIDTH) / HEIGHT}
      height={size}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      aria-hidden
    >
      <StaticDefinitions idPrefix={idPrefix} />
      <Defs>
        <ClipPath id={`${idPrefix}filled`}>
          <Path d={filled} />
        </ClipPath>
      </Defs>
      {/* The chalice is centred at elevation 0, and moves down as the host rises above it. */}
      <G
        transform={`translate(${WIDTH / 2} ${-18 * (1 - elevation)})`}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <StemAndBowl idPrefix={idPrefix} palette={palette} />
        <G clipPath={formatUrl(idPrefix, 'bowl')}>
          <Path d={surface} fill="none" stroke={palette.line} strokeWidth={1.6} />
        </G>
        <RimAndHost idPrefix={idPrefix} palette={palette} elevation={elevation} />
      </G>
    </Svg>
  );
}

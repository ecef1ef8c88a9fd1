import { cycle } from './geometry';

type Shades = readonly [string, string, string, string];

export interface CrossStyle {
  name: string;
  frame: { light: string; body: string; edge: string };
  pieces: Shades;
  /** The colour of what is cut or inlaid in each piece. */
  inlay: string;
  motif: 'grain' | 'knot' | 'stud' | 'lozenge' | 'star' | 'gem';
  /** How far the arms widen at their ends. */
  flare: number;
  ends?: 'knob' | 'trefoil' | 'lily';
  ring?: boolean;
  rays?: boolean;
  jewel?: string;
  stars?: number;
}

const GOLD = { light: '#F6E3A1', body: '#D5A944', edge: '#85631A' };
const LAPIS: Shades = ['#2B4C94', '#35599F', '#233F80', '#4068AE'];

const JEWELLED: CrossStyle = {
  name: 'Garnet and pearl',
  frame: GOLD,
  pieces: ['#962637', '#A93243', '#821E2F', '#B63F4C'],
  inlay: '#F6E3A1',
  motif: 'gem',
  flare: 7,
  ends: 'lily',
  ring: true,
  rays: true,
  jewel: '#2F8F6B',
};

const FIRST_TIERS: readonly CrossStyle[] = [
  {
    name: 'Olive wood',
    frame: { light: '#9A7048', body: '#7A5433', edge: '#54381F' },
    pieces: ['#CF9F62', '#C08D52', '#DBB078', '#B58049'],
    inlay: '#8D6034',
    motif: 'grain',
    flare: 0,
  },
  {
    name: 'Carved stone',
    frame: { light: '#C3C2B0', body: '#9C9D8B', edge: '#5F6355' },
    pieces: ['#7F8876', '#8C9482', '#747D6C', '#969D8A'],
    inlay: '#E9E8D6',
    motif: 'knot',
    flare: 2,
    ring: true,
  },
  {
    name: 'Hammered bronze',
    frame: { light: '#E2AE76', body: '#A96E3A', edge: '#63391A' },
    pieces: ['#C47E42', '#B46E36', '#D39254', '#A5622F'],
    inlay: '#F7D9AC',
    motif: 'stud',
    flare: 8,
    ends: 'knob',
    ring: true,
    jewel: '#3F8F82',
  },
  {
    name: 'Chased silver',
    frame: { light: '#F6F8FA', body: '#B5BDC8', edge: '#5E6877' },
    pieces: ['#8F9CAE', '#A0ACBC', '#8290A3', '#ABB6C4'],
    inlay: '#FBFCFD',
    motif: 'lozenge',
    flare: 3,
    ends: 'trefoil',
    ring: true,
    jewel: '#35599F',
  },
  {
    name: 'Stained glass',
    frame: { light: '#E9DFC0', body: '#B3A275', edge: '#4D4636' },
    pieces: ['#2B57A5', '#9E2C44', '#4F86C6', '#553F94'],
    inlay: '#FFF6DC',
    motif: 'lozenge',
    flare: 5,
    ends: 'trefoil',
    ring: true,
    rays: true,
    jewel: '#E0A932',
  },
  {
    ...JEWELLED,
    name: 'Beaten gold',
    pieces: ['#D2A033', '#DFB246', '#C39029', '#E7C05A'],
    inlay: '#FFF6D6',
    motif: 'star',
    jewel: '#B9333F',
  },
  { ...JEWELLED, name: 'Lapis and gold', pieces: LAPIS, motif: 'star', jewel: '#B9333F' },
  JEWELLED,
];

type Setting = Pick<CrossStyle, 'name' | 'pieces' | 'jewel'>;

const SETTINGS: readonly [Setting, ...Setting[]] = [
  {
    name: 'Emerald and pearl',
    pieces: ['#1F6B4E', '#287A5A', '#195C43', '#338866'],
    jewel: '#B9333F',
  },
  {
    name: 'Amethyst and pearl',
    pieces: ['#5E3A8A', '#6C4699', '#51307A', '#7A55A6'],
    jewel: '#E0932F',
  },
  JEWELLED,
  { name: 'Sapphire and pearl', pieces: LAPIS, jewel: '#B9333F' },
];

/** After the eighth cross the stones change by turns, and each tier adds a star. */
export function crossStyle(tier: number): CrossStyle {
  const stars = tier - FIRST_TIERS.length;
  return FIRST_TIERS[tier - 1] ?? { ...JEWELLED, ...cycle(SETTINGS, stars - 1), stars };
}

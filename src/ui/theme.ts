import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { LiturgicalColour } from '../domain/liturgy/colour';

const LIGHT = {
  page: '#F8F3E8',
  card: '#FFFDF8',
  /** A recess, such as the track of a segmented control. */
  well: '#F0E9D8',
  line: '#E6DDC9',
  /** The edge of a control, at 3:1 against page and card. */
  outline: '#8C8371',
  text: '#26211A',
  quiet: '#6A6253',
  danger: '#A3322F',
  onAccent: '#FFFDF8',
  /** Gold leaf, for drawings and never for text. */
  gilt: '#C49A36',
  highlight: '#F3E4B6',
  scrim: '#16140F88',
  liturgical: {
    white: '#85631A',
    green: '#3F6B4A',
    violet: '#6B4C8A',
    red: '#A3322F',
    rose: '#A8456A',
  },
  washes: {
    white: '#F5ECD4',
    green: '#E7EDDD',
    violet: '#EEE6EE',
    red: '#F7E5DC',
    rose: '#F9E9E8',
  },
};

const DARK: typeof LIGHT = {
  page: '#16140F',
  card: '#211E17',
  well: '#2B271E',
  line: '#38332A',
  outline: '#7D7564',
  text: '#EFE8D8',
  quiet: '#B0A793',
  danger: '#EE8F86',
  onAccent: '#16140F',
  gilt: '#D9B45B',
  highlight: '#40361B',
  scrim: '#000000AA',
  liturgical: {
    white: '#D9B45B',
    green: '#8FBF96',
    violet: '#BBA0DC',
    red: '#EE8F86',
    rose: '#EFA3BD',
  },
  washes: {
    white: '#382F1C',
    green: '#283226',
    violet: '#322B36',
    red: '#3B2822',
    rose: '#3A2A2C',
  },
};

export const PAGE_MARGIN = 20;
export const COLUMN_WIDTH = 640;
export const TOUCH_TARGET = 44;
export const CARD_RADIUS = 16;

interface ThemeChoice {
  dark: boolean;
  dayColour: LiturgicalColour;
  textScale: number;
  readingSize: number;
}

export function createTheme(choice: ThemeChoice) {
  const palette = choice.dark ? DARK : LIGHT;
  const accent = palette.liturgical[choice.dayColour];
  return { ...choice, colours: { ...palette, accent, wash: palette.washes[choice.dayColour] } };
}

export type Theme = ReturnType<typeof createTheme>;

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('There is no theme above this component.');
  return theme;
}

/** Gives a hook whose style sheet is made once for each theme. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  describe: (theme: Theme) => Styles,
) {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(describe(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}

import Svg, { Path } from 'react-native-svg';

import type { LiturgicalColour } from '../../domain/liturgy/colour';
import type { LiturgicalDay } from '../../domain/liturgy/liturgical-day';
import type { Theme } from '../../ui/theme';

const DISC = 'M6 3a3 3 0 1 0 0 6a3 3 0 1 0 0-6Z';

export const RANK_MARKS = {
  triduum: { name: 'Paschal Triduum', path: 'M5.5 1h1v3H10v1H6.5v6h-1V5H2V4h3.5Z' },
  solemnity: {
    name: 'Solemnity',
    path: 'M6 1.2l1.3 3.3 3.5.2-2.7 2.3.9 3.4L6 8.5 3 10.4l.9-3.4L1.2 4.7l3.5-.2Z',
  },
  feast: { name: 'Feast, or All Souls', path: 'M6 1.5L10 6l-4 4.5L2 6Z' },
  memorial: { name: 'Memorial', path: DISC },
  optional: { name: 'Optional memorial', path: DISC },
};

type Mark = (typeof RANK_MARKS)[keyof typeof RANK_MARKS];

/** A Sunday is told by its column, and a plain weekday by having no mark. */
export function rankMarkOf({ rank, optionalMemorials }: LiturgicalDay): Mark | null {
  if (rank === 'sunday') return null;
  if (rank === 'weekday') return optionalMemorials.length > 0 ? RANK_MARKS.optional : null;
  return RANK_MARKS[rank === 'commemoration' ? 'feast' : rank];
}

export function RankMark({ mark, ink, size = 12 }: { mark: Mark; ink: string; size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 12 12">
      <Path d={mark.path} stroke={ink} fill={mark === RANK_MARKS.optional ? 'none' : ink} />
    </Svg>
  );
}

/** As a printed ordo gives them. */
export const COLOUR_LETTERS: Record<LiturgicalColour, string> = {
  white: 'W',
  green: 'G',
  violet: 'V',
  red: 'R',
  rose: 'Ro',
};

/** The ground and edge of a day's tile. On the light page, white can be white. */
export function tileOf(colour: LiturgicalColour, { dark, colours }: Theme) {
  return {
    backgroundColor: colour === 'white' && !dark ? colours.card : colours.washes[colour],
    borderColor: `${colours.liturgical[colour]}33`,
  };
}

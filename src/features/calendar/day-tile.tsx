import { View } from 'react-native';

import type { Day } from '../../domain/day';
import { dayOfMonth, formatWeekdayDate } from '../../domain/day-format';
import { describeRank } from '../../domain/liturgy/describe-day';
import { COLOUR_NAMES, type LiturgicalDay } from '../../domain/liturgy/liturgical-day';
import { isPrecept, observanceOf, OBSERVANCES } from '../../domain/liturgy/observance';
import { useSetting } from '../../state/hooks';
import { Icon } from '../../ui/icon';
import { makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { OBSERVANCE_ICONS } from '../../widgets/liturgy/observance-icons';
import { CellText } from '../../widgets/month-grid';
import { COLOUR_LETTERS, RankMark, rankMarkOf, tileOf } from './marks';

interface Props {
  day: Day;
  /** Absent while it loads, and outside the calendar's years. */
  kept?: LiturgicalDay;
  isToday: boolean;
  chosen: boolean;
  onPress: () => void;
}

export function DayTile({ day, kept, isToday, chosen, onPress }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const { calendar } = useSetting('calendar');
  const observance = kept ? observanceOf(kept, calendar) : null;
  const mark = kept && rankMarkOf(kept);
  const isSolemn = kept?.rank === 'solemnity' || kept?.rank === 'triduum';
  const vestment = theme.colours.liturgical[kept?.colour ?? 'white'];
  // The light theme's gold ink would fill a tile with brown.
  const isGilded = kept?.colour === 'white' && !theme.dark;
  const solemnGround = isGilded ? `${theme.colours.gilt}99` : vestment;
  const tone = isSolemn && !isGilded ? 'onAccent' : 'text';
  const ink = isSolemn ? theme.colours[tone] : vestment;
  const name = [
    formatWeekdayDate(day),
    kept && `${kept.title}. ${describeRank(kept)}. ${COLOUR_NAMES[kept.colour]}`,
    observance && OBSERVANCES[observance].title,
    // Voice control looks for the words that are shown.
    kept && `Shown as ${dayOfMonth(day)} ${COLOUR_LETTERS[kept.colour]}`,
    isToday && 'Today',
    chosen && 'Selected',
  ];
  return (
    <Touchable
      aria-label={name.filter(Boolean).join('. ')}
      onPress={onPress}
      style={[styles.target, chosen && styles.chosen]}
    >
      <View
        style={[
          styles.tile,
          kept && tileOf(kept.colour, theme),
          isSolemn && { backgroundColor: solemnGround },
        ]}
      >
        <View style={styles.corners}>
          <View style={[styles.date, isToday && styles.today]}>
            <CellText tone={isToday ? 'onAccent' : tone}>{dayOfMonth(day)}</CellText>
          </View>
          {isPrecept(observance) && (
            <Icon glyph={OBSERVANCE_ICONS[observance]} tone={tone} size={13} strokeWidth={2} />
          )}
        </View>
        {kept && (
          <View style={styles.corners}>
            <CellText variant="small" size={11} style={{ paddingLeft: 3, color: ink }}>
              {COLOUR_LETTERS[kept.colour]}
            </CellText>
            {mark && <RankMark mark={mark} ink={ink} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  target: { flexGrow: 1, borderRadius: 11, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colours.text },
  tile: {
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'space-between',
    paddingVertical: 2,
    paddingLeft: 1,
    paddingRight: 3,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colours.line,
  },
  corners: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  date: { paddingHorizontal: 3, marginRight: -3, borderRadius: 7 },
  today: { marginLeft: 1, marginRight: 0, backgroundColor: colours.text },
}));

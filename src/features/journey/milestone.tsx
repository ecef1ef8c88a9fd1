import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { booksOf, type Episode } from '../../domain/journey/episode';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { crossingAt, ROW_HEIGHT, xAt, type Course } from './drawing/course';

const STONE = 40;
const HALO = 54;

interface Props {
  episode: Episode;
  standing: 'read' | 'next' | 'unread';
  course: Course;
  step: number;
  onHeight: (height: number) => void;
}

/** An episode's stone on the road, with its words on the wider side. */
export function Milestone({ episode, standing, course, step, onHeight }: Props) {
  const styles = useStyles();
  const { id, position, title } = episode;
  const { width } = course;
  const x = xAt(course, step);
  const crossing = crossingAt(course, step);
  const onRight = x > width / 2;
  const alignment = { textAlign: onRight ? 'right' : 'left' } as const;
  return (
    <Touchable
      aria-label={`Episode ${position}: ${title}, ${booksOf(episode).join(', ')}, ${standing}`}
      onPress={() => router.push(`/journey/${id}`)}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[
        styles.row,
        onRight
          ? { flexDirection: 'row-reverse', paddingRight: width - x - HALO / 2 }
          : { flexDirection: 'row', paddingLeft: Math.max(0, x - HALO / 2) },
      ]}
    >
      <View style={[styles.halo, standing === 'next' && styles.lit]}>
        <View style={[styles.stone, styles[standing]]}>
          {standing === 'read' ? (
            <Icon glyph={Check} tone="onAccent" size={20} strokeWidth={2.4} />
          ) : (
            <Text variant="control" allowFontScaling={false} style={styles.number}>
              {position}
            </Text>
          )}
        </View>
      </View>
      <Column fill gap={1} style={crossing && styles[crossing]}>
        <Text variant="label" style={alignment}>
          {title}
        </Text>
        <Text variant="small" style={alignment}>
          {booksOf(episode).join(' · ')}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, textScale }) => {
  const round = (size: number) =>
    ({
      width: size,
      height: size,
      borderRadius: size / 2,
      alignItems: 'center',
      justifyContent: 'center',
    }) as const;
  const gold = colours.liturgical.white;
  return {
    row: { minHeight: ROW_HEIGHT, alignItems: 'center', gap: 18, paddingVertical: 6 },
    above: { paddingTop: 22 },
    below: { paddingBottom: 22 },
    halo: round(HALO),
    lit: { borderWidth: 1.5, borderColor: colours.gilt, backgroundColor: colours.highlight },
    stone: { ...round(STONE), borderWidth: 1.5, backgroundColor: colours.card },
    read: { borderColor: gold, backgroundColor: gold },
    next: { borderColor: gold, borderWidth: 2.5 },
    unread: { borderColor: colours.outline },
    number: { fontSize: Math.min(20, 14 * textScale), lineHeight: 24 },
  };
});

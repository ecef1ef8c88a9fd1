import Bookmark from 'lucide-react-native/icons/bookmark';
import { memo, useRef } from 'react';
import { useWindowDimensions, View, type HostInstance } from 'react-native';

import type { NumberedVerse } from '../../domain/bible/numbering';
import { FONTS } from '../../ui/fonts';
import { Text } from '../../ui/text';
import { makeStyles, useTheme } from '../../ui/theme';
import { useTextScale } from '../../ui/use-text-scale';
import { Touchable } from '../../ui/touchable';
import type { OpenVerse } from '../verse-sheet/use-verse-sheet';
import { VerseBreak } from './verse-break';

/** Wide enough for the 176 of Psalm 119. */
const MARGIN = 23;
/** In ems. On a narrower screen long words need the margin too, and the number stands above. */
const NARROW = 12;

interface Props {
  verse: NumberedVerse;
  index: number;
  bookmarked: boolean;
  highlighted: boolean;
  /** A link led to this verse, or its sheet is open. */
  singledOut: boolean;
  onOpen: OpenVerse;
  onMeasure?: (index: number, height: number) => void;
}

function spokenName({ verse, bookmarked, highlighted }: Props): string {
  const states = [
    verse.number ? `Verse ${verse.number}` : 'Heading',
    verse.continues && 'continued',
    bookmarked && 'bookmarked',
    highlighted && 'highlighted',
  ];
  return `${states.filter(Boolean).join(', ')}. ${verse.text}`;
}

/** The number hangs in the margin, where it cannot disturb the spacing of the lines. */
export const VerseLine = memo(function VerseLine(props: Props) {
  const { verse, index, bookmarked, highlighted, singledOut, onOpen, onMeasure } = props;
  const styles = useStyles();
  const { colours, readingSize } = useTheme();
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  const hangs = width >= NARROW * readingSize * scale;
  const control = useRef<HostInstance>(null);
  const open = () => onOpen(verse, control.current);
  return (
    <View onLayout={onMeasure && ((event) => onMeasure(index, event.nativeEvent.layout.height))}>
      <VerseBreak verse={verse} />
      <Touchable
        ref={control}
        testID="verse"
        aria-label={spokenName(props)}
        accessibilityHint="Opens the commentary"
        onPress={open}
        onLongPress={open}
        style={[styles.verse, singledOut && styles.singledOut, highlighted && styles.highlighted]}
      >
        {highlighted && <View style={styles.stroke} />}
        <View style={hangs ? styles.line : styles.stack}>
          <View style={hangs ? [styles.margin, { width: MARGIN * scale }] : styles.line}>
            <Text variant="small" tone={highlighted ? 'text' : 'accent'} style={styles.number}>
              {verse.continues ? '' : verse.number}
            </Text>
            {bookmarked && (
              <Bookmark aria-hidden size={13} color={colours.accent} fill={colours.accent} />
            )}
          </View>
          <Text variant="reading" style={[hangs && styles.text, !verse.number && styles.heading]}>
            {verse.text}
          </Text>
        </View>
      </Touchable>
    </View>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  verse: {
    marginLeft: -12,
    marginRight: -8,
    paddingLeft: 4,
    paddingRight: 7,
    paddingVertical: 5,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  singledOut: { borderColor: colours.outline, backgroundColor: colours.card },
  highlighted: {
    backgroundColor: colours.highlight,
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
  },
  stroke: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    left: -1,
    width: 3,
    backgroundColor: colours.gilt,
  },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 9 },
  stack: { paddingLeft: 7 },
  margin: { alignItems: 'flex-end', gap: 2 },
  number: { fontFamily: FONTS.controlMedium, textAlign: 'right' },
  text: { flex: 1, minWidth: 0 },
  heading: { fontFamily: FONTS.readingItalic, color: colours.quiet },
}));

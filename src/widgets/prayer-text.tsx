import { memo } from 'react';
import { Text as Span } from 'react-native';

import { paragraphsIn, type Paragraph } from '../domain/prayer/prayer';
import { useSetting } from '../state/hooks';
import { usePrayer } from '../state/prayers';
import { FONTS } from '../ui/fonts';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { makeStyles } from '../ui/theme';
import { Loaded } from './loaded';

const VARIANTS = {
  words: 'reading',
  versicle: 'reading',
  response: 'reading',
  scripture: 'reading',
  heading: 'eyebrow',
  rubric: 'rubric',
  citation: 'caption',
} as const;

const SIGNS: Partial<Record<Paragraph['kind'], string>> = { versicle: 'V.', response: 'R.' };

export const Paragraphs = memo(function Paragraphs({
  paragraphs,
  centred,
}: {
  paragraphs: readonly Paragraph[];
  centred?: boolean;
}) {
  const styles = useStyles();
  return (
    <Column gap={14}>
      {paragraphs.map(({ kind, text }, index) => (
        <Text
          key={index}
          variant={VARIANTS[kind]}
          level={kind === 'heading' ? 2 : undefined}
          centred={centred}
          style={centred && kind === 'scripture' ? undefined : styles[kind]}
        >
          {SIGNS[kind] && <Span style={styles.sign}>{SIGNS[kind]}&nbsp;&nbsp;</Span>}
          {text}
        </Text>
      ))}
    </Column>
  );
});

/** The words of any prayer in the book, in the person's language where it has it. */
export function PrayerText({ id }: { id: string }) {
  const language = useSetting('prayerLanguage');
  return (
    <Loaded query={usePrayer(id)}>
      {(prayer) => prayer && <Paragraphs paragraphs={paragraphsIn(prayer.wording, language)} />}
    </Loaded>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  words: {},
  versicle: {},
  response: { marginTop: -10 },
  heading: { marginTop: 14, marginBottom: -4 },
  rubric: {},
  scripture: { paddingLeft: 14, borderLeftWidth: 2, borderLeftColor: colours.gilt },
  citation: { marginTop: -8 },
  sign: { fontFamily: FONTS.readingItalic, color: colours.accent },
}));

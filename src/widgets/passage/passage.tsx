import { Text as Span } from 'react-native';

import type { Passage as ResolvedPassage } from '../../domain/scripture/passage';
import { usePassageQuery } from '../../state/passage';
import { Card } from '../../ui/card';
import { FONTS } from '../../ui/fonts';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { Loaded } from '../loaded';

function Unavailable({ citation }: { citation: string }) {
  const hasBible = usePassageQuery('Genesis 1:1').data?.verses.length !== 0;
  return (
    <Card>
      <Text variant="label">Passage unavailable</Text>
      <Text tone="quiet">
        {hasBible
          ? `“${citation}” was not found in this Bible.`
          : `“${citation}” cannot be shown, because this copy of the app was built without the Bible’s text.`}
      </Text>
    </Card>
  );
}

function Verses({ passage }: { passage: ResolvedPassage }) {
  const styles = useStyles();
  const { verses, unavailable, douayCitation, approximate } = passage;
  return (
    <Column gap={8}>
      {douayCitation && <Text variant="caption">{douayCitation} in the Douay-Rheims</Text>}
      {approximate && (
        <Text variant="caption">
          The Douay-Rheims has another form of this book, so these are the nearest verses.
        </Text>
      )}
      {verses.map(({ key, verse, text }) => (
        <Text key={key} testID="verse" variant="reading">
          <Span style={styles.number}>{verse}&nbsp;&nbsp;</Span>
          {text}
        </Text>
      ))}
      {unavailable.length > 0 && (
        <Text variant="rubric">Unavailable: {unavailable.join('; ')}</Text>
      )}
    </Column>
  );
}

/** The text of any modern citation, with whatever the reader should know about it. */
export function Passage({ citation }: { citation: string }) {
  return (
    <Loaded query={usePassageQuery(citation)}>
      {(passage) =>
        passage.verses.length > 0 ? (
          <Verses passage={passage} />
        ) : (
          <Unavailable citation={citation} />
        )
      }
    </Loaded>
  );
}

const useStyles = makeStyles(({ colours, textScale }) => ({
  number: { fontFamily: FONTS.controlMedium, fontSize: 12 * textScale, color: colours.accent },
}));

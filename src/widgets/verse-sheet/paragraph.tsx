import { memo } from 'react';

import type { NoteParagraph } from '../../domain/bible/note-paragraphs';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';

export const Paragraph = memo(function Paragraph({ paragraph }: { paragraph: NoteParagraph }) {
  const styles = useStyles();
  const { scope, author, text } = paragraph;
  return (
    <Column gap={4} style={styles.paragraph}>
      {scope && <Text variant="rubric">On {scope}</Text>}
      {author && (
        <Text variant="eyebrow" level={3} style={styles.author}>
          {author}
        </Text>
      )}
      <Text variant="reading" style={styles.text}>
        {text}
      </Text>
    </Column>
  );
});

// Commentary is set a size below the Scripture that it serves.
const useStyles = makeStyles(({ readingSize, textScale }) => {
  const fontSize = (readingSize - 1.5) * textScale;
  return {
    paragraph: { paddingTop: 10 },
    author: { marginTop: 10 },
    text: { fontSize, lineHeight: Math.round(fontSize * 1.58) },
  };
});

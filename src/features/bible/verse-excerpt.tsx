import type { VerseKey } from '../../domain/scripture/verse-key';
import { useVerseTextsQuery } from '../../state/bible';
import { Text, useTextStyles } from '../../ui/text';

/** The opening of a verse. Its room is kept while it loads, so that nothing jumps. */
export function VerseExcerpt({ verseKey, lines }: { verseKey: VerseKey; lines: number }) {
  const text = useVerseTextsQuery([verseKey]).currentData?.[verseKey];
  const { lineHeight } = useTextStyles().subtitle;
  return (
    <Text variant="subtitle" numberOfLines={lines} style={!text && { height: lines * lineHeight }}>
      {text}
    </Text>
  );
}

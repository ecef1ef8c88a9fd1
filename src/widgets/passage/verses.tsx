import { startTransition, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { isMarked } from '../../domain/bible/marks';
import type { NumberedVerse } from '../../domain/bible/numbering';
import type { VerseKey } from '../../domain/scripture/verse-key';
import { useMarksInQuery } from '../../state/bible';
import { useVerseSheet } from '../verse-sheet/use-verse-sheet';
import { VerseLine } from './verse-line';

/** In points, for keeping the room of verses that are not drawn yet. */
export const USUAL_VERSE_HEIGHT = 100;
const BATCH = 40;
const PAUSE_MS = 60;

interface Props {
  /** At least one. */
  verses: NumberedVerse[];
  /** How many to draw at once. The rest follow in batches, so that length delays nothing. */
  atFirst?: number;
  linkedKey?: VerseKey;
  onMeasure?: (index: number, height: number) => void;
  /** Follows the last verse, once that is drawn. */
  children?: ReactNode;
}

/** Verses that open their sheet when tapped. */
export function Verses({ verses, atFirst = BATCH, linkedKey, onMeasure, children }: Props) {
  const { open, openKey, sheet } = useVerseSheet();
  const range = useMemo(() => {
    const keys = verses.map((verse) => verse.key).sort((a, b) => a - b);
    return { first: keys[0] ?? 0, last: keys.at(-1) ?? 0 };
  }, [verses]);
  const marks = useMarksInQuery(range).currentData;

  const [drawn, setDrawn] = useState(atFirst);
  const toCome = verses.length - drawn;
  useEffect(() => {
    if (toCome <= 0) return;
    const timer = setTimeout(() => startTransition(() => setDrawn(drawn + BATCH)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drawn, toCome]);

  return (
    <View>
      {verses.slice(0, drawn).map((verse, index) => (
        <VerseLine
          key={verse.key}
          verse={verse}
          index={index}
          bookmarked={isMarked(marks, verse.key, 'bookmark')}
          highlighted={isMarked(marks, verse.key, 'highlight')}
          singledOut={verse.key === (openKey ?? linkedKey)}
          onOpen={open}
          onMeasure={onMeasure}
        />
      ))}
      {toCome > 0 ? <View style={{ height: toCome * USUAL_VERSE_HEIGHT }} /> : children}
      {sheet}
    </View>
  );
}

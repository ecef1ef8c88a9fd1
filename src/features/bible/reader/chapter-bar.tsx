import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';

import { nextChapter, previousChapter } from '../../../domain/bible/addresses';
import { chapterTitle } from '../../../domain/bible/names';
import type { ChapterAddress } from '../../../domain/scripture/chapters';
import { IconButton } from '../../../ui/button';
import type { Glyph } from '../../../ui/icon';
import { Column, Line } from '../../../ui/layout';
import { COLUMN_WIDTH, makeStyles } from '../../../ui/theme';
import { chapterRoute } from '../../../widgets/reader-route';
import { MarkRead } from './mark-read';

function Turn({ label, icon, to }: { label: string; icon: Glyph; to: ChapterAddress | null }) {
  return (
    <IconButton
      label={to ? `${label}, ${chapterTitle(to)}` : label}
      icon={icon}
      disabled={!to}
      onPress={() => to && router.replace(chapterRoute(to))}
    />
  );
}

/** Stays under the thumb however long the chapter is. */
export function ChapterBar({ address }: { address: ChapterAddress }) {
  const styles = useStyles();
  return (
    <Line gap={4} style={styles.bar}>
      <Turn label="Previous chapter" icon={ArrowLeft} to={previousChapter(address)} />
      <Column fill style={styles.middle}>
        <MarkRead address={address} />
      </Column>
      <Turn label="Next chapter" icon={ArrowRight} to={nextChapter(address)} />
    </Line>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  bar: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
  middle: { alignItems: 'center' },
}));

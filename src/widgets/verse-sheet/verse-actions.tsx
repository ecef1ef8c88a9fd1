import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Highlighter from 'lucide-react-native/icons/highlighter';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';

import { isMarked, type MarkKind } from '../../domain/bible/marks';
import { nameVerse } from '../../domain/bible/names';
import type { NumberedVerse } from '../../domain/bible/numbering';
import { citeVerse } from '../../domain/scripture/chapters';
import { useMarksInQuery, useSetVerseMarkMutation } from '../../state/bible';
import { useNotice } from '../../state/hooks';
import { Icon, type Glyph } from '../../ui/icon';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { Touchable, type TouchableProps } from '../../ui/touchable';

function Action({ label, icon, ...props }: TouchableProps & { label: string; icon: Glyph }) {
  const styles = useStyles();
  const checked = props['aria-checked'];
  return (
    <Touchable {...props} style={[styles.action, checked && styles.checked]}>
      <Icon glyph={icon} tone={checked ? 'accent' : 'text'} />
      <Text variant="small" tone="text" centred aria-live="polite">
        {label}
      </Text>
    </Touchable>
  );
}

export function VerseActions({ verse, onLeave }: { verse: NumberedVerse; onLeave: () => void }) {
  const { key, text } = verse;
  const marks = useMarksInQuery({ first: key, last: key }).currentData;
  const [setMark] = useSetVerseMarkMutation();
  const [copied, setCopied] = useState(false);
  const notify = useNotice();

  const has = (kind: MarkKind) => isMarked(marks, key, kind);
  const toggling = (kind: MarkKind): TouchableProps => ({
    role: 'checkbox',
    'aria-checked': has(kind),
    onPress: () => setMark({ verseKey: key, kind, marked: !has(kind) }),
  });

  async function copy() {
    const quotation = `${text}\n${nameVerse(key).title} (Douay-Rheims)`;
    if (await setStringAsync(quotation).catch(() => false)) setCopied(true);
    else notify('The verse could not be copied.');
  }

  function write() {
    onLeave();
    router.push({ pathname: '/journal/new', params: { ref: citeVerse(key) } });
  }

  return (
    <Line wrap gap={4}>
      <Action label="Highlight" icon={Highlighter} {...toggling('highlight')} />
      <Action
        label="Bookmark"
        icon={has('bookmark') ? BookmarkCheck : Bookmark}
        {...toggling('bookmark')}
      />
      <Action label="Journal" aria-label="Add a journal entry" icon={PenLine} onPress={write} />
      <Action label={copied ? 'Copied' : 'Copy'} icon={copied ? Check : Copy} onPress={copy} />
    </Line>
  );
}

const useStyles = makeStyles(({ colours, textScale }) => ({
  action: {
    flexGrow: 1,
    minWidth: 66 * textScale,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  checked: { borderColor: colours.accent, backgroundColor: colours.wash },
}));

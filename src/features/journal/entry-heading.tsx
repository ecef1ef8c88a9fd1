import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Day } from '../../domain/day';
import { formatDate } from '../../domain/day-format';
import type { JournalDraft } from '../../domain/journal/journal-entry';
import { Column, Line } from '../../ui/layout';
import { PageHeading } from '../../ui/page-heading';
import { PAGE_MARGIN } from '../../ui/theme';
import type { Autosave } from './autosave';
import { CelebrationLine } from './celebration-line';
import { MoodButton } from './mood-button';
import { VerseButton } from './verse-button';
import { VerseCard } from './verse-card';

interface Props {
  day: Day;
  autosave: Autosave<JournalDraft>;
  hidden: boolean;
}

export function EntryHeading({ day, autosave, hidden }: Props) {
  const [{ mood, verseRef }, setShown] = useState(autosave.read);

  function change(fields: Partial<JournalDraft>) {
    autosave.change(fields);
    setShown(autosave.read());
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.heading, hidden && styles.hidden]}
      contentContainerStyle={styles.content}
    >
      <Column gap={2}>
        <PageHeading>{formatDate(day)}</PageHeading>
        <CelebrationLine day={day} />
      </Column>
      <Line wrap gap={8}>
        <MoodButton mood={mood} onChange={(chosen) => change({ mood: chosen })} />
        <VerseButton verseRef={verseRef} onChange={(chosen) => change({ verseRef: chosen })} />
      </Line>
      {verseRef ? <VerseCard citation={verseRef} /> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 0, maxHeight: '50%' },
  hidden: { maxHeight: 0 },
  content: { gap: 12, paddingHorizontal: PAGE_MARGIN, paddingTop: 2, paddingBottom: 14 },
});

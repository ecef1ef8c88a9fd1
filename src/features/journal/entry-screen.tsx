import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { newId } from '../../domain/id';
import { readVerseRef } from '../../domain/journal/verse-ref';
import { useToday } from '../../state/hooks';
import { useJournalEntryQuery } from '../../state/journal';
import { FoundOnce } from '../../widgets/found-once';
import { Locked } from '../../widgets/locked';
import { OpenEntry } from './open-entry';

function NewEntry({ id, citation }: { id: string; citation: string }) {
  const today = useToday();
  const storedDay = useJournalEntryQuery(id).data?.day;
  const navigation = useNavigation<{ setParams(params: object): void }>();

  // Once the entry is stored the address names it, so that a reload comes back to it.
  useEffect(() => {
    navigation.setParams(storedDay ? { id, ref: undefined } : { id: 'new' });
  }, [navigation, id, storedDay]);

  return (
    <OpenEntry
      id={id}
      day={storedDay ?? today}
      initial={{ bodyHtml: '', mood: null, verseRef: readVerseRef(citation).verseRef }}
      isNew
      isStored={storedDay !== undefined}
    />
  );
}

function StoredEntry({ id }: { id: string }) {
  return (
    <FoundOnce query={useJournalEntryQuery(id)} what="entry" parent="/journal">
      {(entry) => <OpenEntry id={id} day={entry.day} initial={entry} isNew={false} isStored />}
    </FoundOnce>
  );
}

/** `/journal/new?ref=John 3:16`, or the id of an entry. Only a new one is locked. */
export function JournalEntryScreen() {
  const { id, ref: citation } = useLocalSearchParams<{ id: string; ref?: string }>();
  const [freshId] = useState(newId);
  if (id !== 'new' && id !== freshId) return <StoredEntry key={id} id={id} />;
  return (
    <Locked feature="newJournalEntry">
      <NewEntry id={freshId} citation={typeof citation === 'string' ? citation : ''} />
    </Locked>
  );
}

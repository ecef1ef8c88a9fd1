import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { newId } from '../../domain/id';
import { LOG_TYPES, usualHours, type LogType } from '../../domain/log/log-entry';
import { useToday } from '../../state/hooks';
import { useLogEntryQuery } from '../../state/log';
import { NotFound } from '../../ui/not-found';
import { ScreenFrame } from '../../ui/screen';
import { Loaded } from '../../widgets/loaded';
import { LogForm } from './log-form';

function NewEntry({ type }: { type: LogType }) {
  const [id] = useState(newId);
  const day = useToday();
  return (
    <LogForm
      isNew
      id={id}
      initial={{ type, day, hours: usualHours(type), note: '', communion: false }}
    />
  );
}

function StoredEntry({ id }: { id: string }) {
  const query = useLogEntryQuery(id);
  // Held, so that a deleted entry stays drawn while its screen slides away.
  const [entry, setEntry] = useState(query.currentData);
  if (!entry && query.currentData) setEntry(query.currentData);

  if (entry) {
    const { type, day, hours, note, communion } = entry;
    return <LogForm id={id} initial={{ type, day, hours: String(hours), note, communion }} />;
  }
  if (query.currentData === null) return <NotFound what="entry" parent="/log" />;
  return (
    <ScreenFrame parent="/log">
      <Loaded query={query}>{() => null}</Loaded>
    </ScreenFrame>
  );
}

/** `/log/new?type=service`, or the id of an entry. */
export function LogEntryScreen() {
  const { id, type } = useLocalSearchParams<{ id: string; type?: string }>();
  return id === 'new' ? (
    <NewEntry type={LOG_TYPES.find((known) => known === type) ?? 'mass'} />
  ) : (
    <StoredEntry key={id} id={id} />
  );
}

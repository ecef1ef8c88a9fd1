import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { newId } from '../../domain/id';
import { LOG_TYPES, usualHours, type LogType } from '../../domain/log/log-entry';
import { useToday } from '../../state/hooks';
import { useLogEntryQuery } from '../../state/log';
import { FoundOnce } from '../../widgets/found-once';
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
  return (
    <FoundOnce query={useLogEntryQuery(id)} what="entry" parent="/log">
      {({ type, day, hours, note, communion }) => (
        <LogForm id={id} initial={{ type, day, hours: String(hours), note, communion }} />
      )}
    </FoundOnce>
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

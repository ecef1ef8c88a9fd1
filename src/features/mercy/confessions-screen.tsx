import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { formatDate } from '../../domain/day-format';
import { newId } from '../../domain/id';
import { timeSince, type Confession } from '../../domain/mercy/confession';
import { useToday } from '../../state/hooks';
import {
  useConfessionsQuery,
  useRemoveConfessionMutation,
  useSaveConfessionMutation,
} from '../../state/mercy';
import { Button, IconButton } from '../../ui/button';
import { Divider } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { ListScreen } from '../../ui/list-screen';
import { Row } from '../../ui/row';
import { DatePicker } from '../../widgets/date-picker';
import { Loaded } from '../../widgets/loaded';

const noDates = () => (
  <EmptyState
    icon={CalendarDays}
    title="No dates yet"
    message="If you remember about when you last went, add it, and you will have it ready for the priest."
  />
);

export function ConfessionsScreen() {
  const today = useToday();
  const query = useConfessionsQuery();
  const [saveConfession] = useSaveConfessionMutation();
  const [removeConfession] = useRemoveConfessionMutation();
  const [dating, setDating] = useState<Confession | null>(null);
  const [removing, setRemoving] = useState<Confession | null>(null);

  function remove(id: string) {
    setRemoving(null);
    return removeConfession(id);
  }

  function renderItem({ item }: { item: Confession }) {
    const date = formatDate(item.day);
    const controls = (
      <>
        <IconButton
          label={`Change ${date}`}
          icon={CalendarDays}
          tone="accent"
          onPress={() => setDating(item)}
        />
        <IconButton
          label={`Remove ${date}`}
          icon={Trash}
          tone="quiet"
          onPress={() => setRemoving(item)}
        />
      </>
    );
    return <Row title={date} detail={timeSince(item.day, today)} beside={controls} />;
  }

  return (
    <>
      <ListScreen
        parent="/mercy"
        title="Your confessions"
        subtitle="Only the dates are kept"
        footer={
          <Button
            icon={Plus}
            label="Add a date"
            onPress={() => setDating({ id: newId(), day: today })}
          />
        }
        list={{
          data: query.currentData,
          renderItem,
          keyExtractor: ({ id }) => id,
          ItemSeparatorComponent: Divider,
          ListEmptyComponent: <Loaded query={query}>{noDates}</Loaded>,
        }}
      />
      {dating && (
        <DatePicker
          value={dating.day}
          today={today}
          last={today}
          onChoose={(day) => void saveConfession({ id: dating.id, day })}
          onClose={() => setDating(null)}
        />
      )}
      {removing && (
        <Dialog
          title="Remove this date?"
          message={`${formatDate(removing.day)} will no longer count as a confession.`}
          onClose={() => setRemoving(null)}
        >
          <Button kind="danger" label="Remove" onPress={() => remove(removing.id)} />
        </Dialog>
      )}
    </>
  );
}

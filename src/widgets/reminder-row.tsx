import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { ReminderOwner } from '../domain/reminders/reminder';
import { describeReminderDays } from '../domain/reminders/wording';
import { formatTime } from '../domain/time-format';
import { useServices, useToday } from '../state/hooks';
import {
  useAskToRemindMutation,
  useRemindersQuery,
  useSetReminderMutation,
} from '../state/reminders';
import { RowCard } from '../ui/card';
import { SwitchRow } from '../ui/check-row';
import { Row } from '../ui/row';
import { ReminderPermission } from './reminder-permission';
import { ReminderTimeDialog } from './reminder-time-dialog';

const FIRST_OFFERED = '08:00';

type Props = ReminderOwner & {
  /** Its name in a list of several. The list then explains a refusal, once. */
  listedAs?: string;
};

/** A card with a reminder's switch and its time. It draws nothing in a browser. */
export function ReminderRow({ listedAs, ...owner }: Props) {
  const { data: reminders } = useRemindersQuery(useToday(), { skip: !useServices().phone });
  const [setReminder] = useSetReminderMutation();
  const [askPermission] = useAskToRemindMutation();
  const [choosing, setChoosing] = useState(false);
  if (!reminders) return null;
  const reminder = reminders.find((candidate) => shallowEqual(candidate.owner, owner));

  async function choose(time: string) {
    setChoosing(false);
    await askPermission();
    await setReminder({ owner, time });
  }

  return (
    <>
      <RowCard>
        <SwitchRow
          title={listedAs ?? 'Remind me'}
          checked={reminder !== undefined}
          onChange={(on) => (on ? setChoosing(true) : setReminder({ owner, time: null }))}
        />
        {reminder && (
          <Row
            icon={Bell}
            title={formatTime(reminder.time)}
            detail={describeReminderDays(reminder.subject)}
            accessibilityHint="Changes the time"
            onPress={() => setChoosing(true)}
          />
        )}
      </RowCard>
      {reminder && !listedAs && <ReminderPermission />}
      {choosing && (
        <ReminderTimeDialog
          time={reminder?.time ?? FIRST_OFFERED}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

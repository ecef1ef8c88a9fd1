import { router } from 'expo-router';
import { useEffect } from 'react';

import type { Reminders } from '../ports/phone';
import { useAppDispatch } from '../state/hooks';

/** Opens the prayer that a tapped notification stands for, over whatever was being done. */
export function ReminderTaps({ reminders }: { reminders: Reminders }) {
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      reminders.onTap(async (reminderId) => {
        const { findReminderRoute } = await import('./reminder-route');
        router.navigate(await dispatch(findReminderRoute(reminderId)));
      }),
    [reminders, dispatch],
  );
  return null;
}

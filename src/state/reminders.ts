import { listReminders, setReminder } from '../data/reminders/reminders';
import { readRunTitle } from '../data/reminders/titles';
import { api, fromContent, fromUser, inTransaction, withContext } from './api';

/** A write to any of these can change what should ring. */
export const REMINDER_TAGS = ['Reminders', 'Habits', 'Activity', 'Novenas', 'Plans'] as const;

export const remindersApi = api.injectEndpoints({
  endpoints: (build) => ({
    reminders: build.query({ queryFn: fromUser(listReminders), providesTags: REMINDER_TAGS }),
    remindedRunTitle: build.query({ queryFn: fromContent(readRunTitle) }),
    setReminder: build.mutation({
      queryFn: inTransaction(setReminder),
      invalidatesTags: ['Reminders'],
    }),
    remindersAllowed: build.query({
      queryFn: withContext(async ({ services }) => services.phone?.reminders.isAllowed() ?? false),
      providesTags: ['Reminders'],
    }),
    askToRemind: build.mutation({
      queryFn: withContext(
        async ({ services }) => services.phone?.reminders.askPermission() ?? false,
      ),
      invalidatesTags: ['Reminders'],
    }),
  }),
});

export const {
  useRemindersQuery,
  useRemindedRunTitleQuery,
  useSetReminderMutation,
  useRemindersAllowedQuery,
  useAskToRemindMutation,
} = remindersApi;

import { readStreak } from '../data/activity';
import { countTicksByDay, listTickedDays, readTallies, setTick } from '../data/habits/checks';
import { deleteHabit, listHabits, moveHabit, saveHabit, setArchived } from '../data/habits/habits';
import { confirmPractice } from '../data/habits/practices';
import { NO_TICKS } from '../domain/habits/checklist';
import { api, fromUser, inTransaction } from './api';
import type { Context } from './context';

const habitQueries = api.injectEndpoints({
  endpoints: (build) => ({
    habits: build.query({ queryFn: fromUser(listHabits), providesTags: ['Habits'] }),
    tallies: build.query({ queryFn: fromUser(readTallies), providesTags: ['Activity'] }),
    ticksByDay: build.query({ queryFn: fromUser(countTicksByDay), providesTags: ['Activity'] }),
    tickedDays: build.query({ queryFn: fromUser(listTickedDays), providesTags: ['Activity'] }),
    streak: build.query({ queryFn: fromUser(readStreak), providesTags: ['Activity'] }),
  }),
});

export const habitsApi = habitQueries.injectEndpoints({
  endpoints: (build) => ({
    saveHabit: build.mutation({ queryFn: inTransaction(saveHabit), invalidatesTags: ['Habits'] }),
    setArchived: build.mutation({
      queryFn: inTransaction(setArchived),
      invalidatesTags: ['Habits'],
    }),
    moveHabit: build.mutation({ queryFn: inTransaction(moveHabit), invalidatesTags: ['Habits'] }),
    deleteHabit: build.mutation({
      queryFn: inTransaction(deleteHabit),
      invalidatesTags: ['Habits', 'Activity', 'Reminders'],
    }),
    confirmPractice: build.mutation({
      queryFn: inTransaction(confirmPractice),
      invalidatesTags: ['Activity'],
    }),
    setTick: build.mutation({
      queryFn: inTransaction(setTick),
      invalidatesTags: ['Activity'],
      async onQueryStarted({ habitId, day, done }, { dispatch, extra, queryFulfilled }) {
        const now = new Date((extra as Context).services.clock.now().epochMs).toISOString();
        const shown = dispatch(
          habitQueries.util.updateQueryData('tallies', day, ({ tallies }) => {
            tallies[habitId] = { ...(tallies[habitId] ?? NO_TICKS), doneAt: done ? now : null };
          }),
        );
        await queryFulfilled.catch(shown.undo);
      },
    }),
  }),
});

export const {
  useHabitsQuery,
  useTalliesQuery,
  useTicksByDayQuery,
  useTickedDaysQuery,
  useStreakQuery,
  useSaveHabitMutation,
  useSetArchivedMutation,
  useMoveHabitMutation,
  useDeleteHabitMutation,
  useConfirmPracticeMutation,
  useSetTickMutation,
} = habitsApi;

import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { ContentDb } from '../data/content-db';
import type { UserDb } from '../data/user-db';
import { stampAt, type Stamp } from '../domain/moment';
import { Refusal } from '../domain/refusal';
import type { Context } from './context';
import type { SessionState } from './session';

/** `refused` is a rule's answer, written for the person. Anything else is a fault. */
export interface Failure {
  refused: boolean;
  message: string;
  field?: string;
}

/** Every query of `user.db` provides one of these. Content never changes and needs none. */
export const USER_TAGS = [
  'Habits',
  'Activity',
  'Bible',
  'Plans',
  'Journey',
  'Prayer',
  'Novenas',
  'Examination',
  'Sacraments',
  'Log',
  'Journal',
  'Trivia',
  'Reminders',
  'Backup',
] as const;

/** Each topic's file injects its own endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: USER_TAGS,
  // By default a write would not show until every query had ended, the content's download included.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

type Work<Source, Arg, Result> = (source: Source, arg: Arg, now: Stamp) => Promise<Result>;

type QueryFn<Result, Arg> = (
  arg: NoInfer<Arg>,
  api: BaseQueryApi,
) => Promise<{ data: NoInfer<Result> } | { error: Failure }>;

/** Makes a `queryFn` of any work. Most endpoints want one of the three below. */
export function withContext<Result, Arg = void>(
  work: Work<Context, Arg, Result>,
): QueryFn<Result, Arg> {
  return async (arg, { extra, getState, type }) => {
    const context = extra as Context;
    const { dayEndsAt } = (getState() as SessionState).session.settings;
    try {
      let result, writesBefore;
      // Invalidation passes over a running query, so one that a write has overtaken reads again.
      do {
        writesBefore = context.writes;
        result = await work(context, arg, stampAt(context.services.clock.now(), dayEndsAt));
      } while (type === 'query' && context.writes !== writesBefore);
      if (type === 'mutation') context.writes += 1;
      // RTK Query takes undefined for a missing result.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: toFailure(error) };
    }
  };
}

export const fromContent = <Result, Arg = void>(read: Work<ContentDb, Arg, Result>) =>
  withContext<Result, Arg>(async (context, arg, now) => read(await context.content(), arg, now));

export const fromUser = <Result, Arg = void>(read: Work<UserDb, Arg, Result>) =>
  withContext<Result, Arg>(async (context, arg, now) => read(await context.user(), arg, now));

export const inTransaction = <Result, Arg = void>(write: Work<UserDb, Arg, Result>) =>
  fromUser<Result, Arg>((user, arg, now) =>
    user.transaction().execute((transaction) => write(transaction, arg, now)),
  );

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

function toFailure(error: unknown): Failure {
  return error instanceof Refusal
    ? { refused: true, message: error.message, field: error.field }
    : { refused: false, message: messageOf(error) };
}

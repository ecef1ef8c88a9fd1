import {
  configureStore,
  isRejectedWithValue,
  type Middleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api, type Failure } from './api';
import { createContext, type Context } from './context';
import { examination } from './examination';
import type { Services } from './services';
import { newSession, session } from './session';

/** No failed write goes unseen. A refusal that names a field is left to its form. */
const announceFailedWrites: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (
    isRejectedWithValue(action) &&
    action.type === `${api.reducerPath}/executeMutation/rejected`
  ) {
    const { refused, message, field } = action.payload as Failure;
    const notice = refused ? message : `That could not be saved. ${message}`;
    if (!field) store.dispatch(session.actions.noticeShown(notice));
  }
  return result;
};

export function createStore(services: Services) {
  const context = createContext(services, (fraction) => {
    store.dispatch(session.actions.contentDownloaded(fraction));
  });
  const store = configureStore({
    reducer: {
      session: session.reducer,
      examination: examination.reducer,
      [api.reducerPath]: api.reducer,
    },
    // A browser's Redux extension would keep a history of every tick in an examination.
    devTools: false,
    preloadedState: { session: newSession(services.clock.now()) },
    middleware: (defaults) =>
      // The two checks would walk whole chapters of cached text on every action.
      defaults({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, announceFailedWrites),
  });
  return store;
}

type Store = ReturnType<typeof createStore>;
export type RootState = ReturnType<Store['getState']>;
export type AppDispatch = Store['dispatch'];
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Context,
  UnknownAction
>;

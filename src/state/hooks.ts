import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Settings } from '../domain/settings';
import { session } from './session';
import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Follows the day's end, resuming and a change of time zone. */
export const useToday = () => useAppSelector(session.selectors.selectToday);

export const useIsSubscriber = () => useAppSelector(session.selectors.selectIsSubscriber);

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppSelector((state) => state.session.settings[key]);
}

/** Shows a passing message over the screen. */
export function useNotice() {
  const dispatch = useAppDispatch();
  return useCallback(
    (message: string) => void dispatch(session.actions.noticeShown(message)),
    [dispatch],
  );
}

/** The ports that the entry point handed in. */
export const useServices = () => useAppDispatch()((_dispatch, _getState, { services }) => services);

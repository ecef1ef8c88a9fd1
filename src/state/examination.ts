import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StateOfLife } from '../domain/mercy/examination';
import { session } from './session';

interface Examination {
  states: StateOfLife[];
  /** Null until something is ticked or unticked: the saved examination stands, if there is one. */
  marked: string[] | null;
}

const UNTOUCHED: Examination = { states: [], marked: null };

/** An examination of conscience under way. It lives in memory, and nowhere else. */
export const examination = createSlice({
  name: 'examination',
  initialState: UNTOUCHED,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<Examination>>) => ({
      ...state,
      ...payload,
    }),
    forgotten: () => UNTOUCHED,
  },
  extraReducers: (builder) => builder.addCase(session.actions.opened, () => UNTOUCHED),
});

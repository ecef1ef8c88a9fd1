import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isEntitled, NO_ENTITLEMENT, type Entitlement } from '../domain/access';
import { stampAt, wallClock, type Moment } from '../domain/moment';
import { defaultSettings, type Settings } from '../domain/settings';

export interface OpenFault {
  kind: 'alreadyOpen' | 'newer' | 'unreadable';
  message: string;
}

interface Session {
  /** Whether `user.db` is open and its settings read. */
  ready: boolean;
  fault: OpenFault | null;
  /** Refreshed each minute. A write asks the clock itself. */
  moment: Moment;
  settings: Settings;
  entitlement: Entitlement;
  /** From 0 to 1 on a browser's first visit, and otherwise null. */
  contentDownload: number | null;
  notice: { message: string } | null;
}

export const newSession = (moment: Moment): Session => ({
  ready: false,
  fault: null,
  moment,
  settings: defaultSettings(null),
  entitlement: NO_ENTITLEMENT,
  contentDownload: null,
  notice: null,
});

const stampOf = ({ moment, settings }: Session) => stampAt(moment, settings.dayEndsAt);

export const session = createSlice({
  name: 'session',
  initialState: () => newSession({ epochMs: 0, utcOffsetMinutes: 0 }),
  reducers: {
    opened(state, { payload }: PayloadAction<Pick<Session, 'settings' | 'entitlement'>>) {
      Object.assign(state, payload, { ready: true, fault: null });
    },
    failedToOpen(state, { payload }: PayloadAction<OpenFault>) {
      state.ready = false;
      state.fault = payload;
    },
    clockMoved(state, { payload }: PayloadAction<Moment>) {
      state.moment = payload;
    },
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state.settings, payload);
    },
    entitlementChanged(state, { payload }: PayloadAction<Entitlement>) {
      state.entitlement = payload;
    },
    contentDownloaded(state, { payload }: PayloadAction<number>) {
      state.contentDownload = Math.floor(payload * 100) / 100;
    },
    noticeShown(state, { payload }: PayloadAction<string>) {
      state.notice = { message: payload };
    },
    noticeDismissed(state) {
      state.notice = null;
    },
  },
  selectors: {
    selectToday: (state) => stampOf(state).day,
    selectWallClock: (state) => wallClock(state.moment),
    selectIsSubscriber: (state) => isEntitled(state.entitlement, stampOf(state).at),
  },
});

export interface SessionState {
  session: Session;
}

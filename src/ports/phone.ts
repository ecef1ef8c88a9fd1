import type { Alarm } from '../domain/reminders/alarms';

/** The system's local notifications. */
export interface Reminders {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question if it is still open, at most once a launch. */
  askPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Makes these the only pending alarms, and takes down what other reminders have shown. */
  replaceAll(alarms: readonly Alarm[]): Promise<void>;
  /** Calls back once for each tap, the one that launched the app included. */
  onTap(listener: (reminderId: string | null) => void): () => void;
}

/** The device's own face, fingerprint or passcode check. */
export interface DeviceAuth {
  hasPasscode(): Promise<boolean>;
  authenticate(prompt: string): Promise<boolean>;
}

/** Only the owner can remove a passcode, and without one nobody could ever pass the check. */
export const confirmOwner = async (auth: DeviceAuth, prompt: string) =>
  !(await auth.hasPasscode()) || auth.authenticate(prompt);

export interface AppSwitcher {
  /** Whether the system's picture of the app is blanked. */
  setHidden(hidden: boolean): Promise<void>;
  /** Calls back when the person leaves the app, and when they come back. */
  subscribe(listener: (event: 'left' | 'returned') => void): () => void;
}

/** What a phone offers and a browser does not. */
export interface Phone {
  reminders: Reminders;
  deviceAuth: DeviceAuth;
  appSwitcher: AppSwitcher;
}

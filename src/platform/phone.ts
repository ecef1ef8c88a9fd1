import type { Phone } from '../ports/phone';
import { appSwitcher } from './app-switcher';
import { deviceAuth } from './device-auth';
import { reminders } from './reminders';

export const phone: Phone | null = { reminders, deviceAuth, appSwitcher };

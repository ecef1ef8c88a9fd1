import type { UserDb } from '../data/user-db';
import type { Clock } from '../ports/clock';
import type { EntitlementService } from '../ports/entitlement-service';
import type { Files } from '../ports/files';
import type { Phone } from '../ports/phone';
import type { Databases } from '../ports/sql';
import type { Voice } from '../ports/voice';

/** What an entry point hands to `start`. */
export interface Services {
  databases: Databases;
  clock: Clock;
  files: Files;
  voice: Voice;
  /** Null in a browser. */
  phone: Phone | null;
  /** The device's ISO 3166 region, such as "US", if it has one. */
  region(): string | null;
  createEntitlementService(user: UserDb, clock: Clock): EntitlementService;
}

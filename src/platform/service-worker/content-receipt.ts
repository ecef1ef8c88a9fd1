import type { Databases } from '../../ports/sql';

/** A phone has no service worker: its texts come inside the app. */
export const withContentReceipt = (databases: Databases): Databases => databases;

import manifest from '../../../assets/generated/content.json';
import type { Databases } from '../../ports/sql';
import { contentKey, openContentCache, RECEIPT_STATUS } from './content-cache';

async function leaveReceipt() {
  const cache = await openContentCache();
  await cache.put(contentKey(manifest.version), new Response(null, { status: RECEIPT_STATUS }));
}

/** Tells the service worker that this version of the texts need not be kept, or fetched again. */
export const withContentReceipt = (databases: Databases): Databases => ({
  ...databases,
  async openContent(onProgress) {
    const driver = await databases.openContent(onProgress);
    // A missing receipt costs only a spare copy.
    leaveReceipt().catch(() => {});
    return driver;
  },
});

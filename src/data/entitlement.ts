import {
  ANNUAL_SUBSCRIPTION,
  isEntitled,
  NO_ENTITLEMENT,
  type Entitlement,
} from '../domain/access';
import type { Instant } from '../domain/moment';
import type { Clock } from '../ports/clock';
import type { EntitlementService } from '../ports/entitlement-service';
import type { UserDb } from './user-db';

export async function readEntitlement(user: UserDb): Promise<Entitlement> {
  const row = await user.selectFrom('entitlement').selectAll().executeTakeFirst();
  return row ? { active: row.active === 1, expiresAt: row.expiresAt } : NO_ENTITLEMENT;
}

export async function writeEntitlement(user: UserDb, entitlement: Entitlement, at: Instant) {
  const { active, expiresAt } = entitlement;
  await user
    .replaceInto('entitlement')
    .values({ id: 1, active: active ? 1 : 0, expiresAt, lastCheckedAt: at })
    .execute();
}

/** No store stands behind the subscription: it is the Entitlement row on this device. */
export function localEntitlementService(user: UserDb, clock: Clock): EntitlementService {
  const now = () => new Date(clock.now().epochMs);
  return {
    getEntitlement: () => readEntitlement(user),

    async purchase(productId) {
      if (productId !== ANNUAL_SUBSCRIPTION) return { outcome: 'refused' };
      const expiry = now();
      expiry.setUTCFullYear(expiry.getUTCFullYear() + 1);
      const entitlement = { active: true, expiresAt: expiry.toISOString() };
      await writeEntitlement(user, entitlement, now().toISOString());
      return { outcome: 'completed', entitlement };
    },

    async restore() {
      const entitlement = await readEntitlement(user);
      return isEntitled(entitlement, now().toISOString())
        ? { outcome: 'completed', entitlement }
        : { outcome: 'refused' };
    },
  };
}

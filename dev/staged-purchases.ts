import type { EntitlementService, PurchaseResult } from '../src/ports/entitlement-service';

export type Outcome = PurchaseResult['outcome'];
export type StagedPurchases = ReturnType<typeof stagedPurchases>;

/** Decides how purchases and restores end. Those that complete go to the real service. */
export function stagedPurchases() {
  let outcome: Outcome = 'completed';
  return {
    outcome: () => outcome,
    stage(next: Outcome) {
      outcome = next;
    },
    around: (real: EntitlementService): EntitlementService => ({
      getEntitlement: () => real.getEntitlement(),
      purchase: async (id) => (outcome === 'completed' ? real.purchase(id) : { outcome }),
      restore: async () => (outcome === 'completed' ? real.restore() : { outcome }),
    }),
  };
}

import type { Entitlement } from '../domain/access';

export type PurchaseResult =
  | { outcome: 'completed'; entitlement: Entitlement }
  | { outcome: 'refused' | 'cancelled' | 'failed' };

export interface EntitlementService {
  getEntitlement(): Promise<Entitlement>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
}

import { writeEntitlement } from '../data/entitlement';
import { ANNUAL_SUBSCRIPTION, type Entitlement } from '../domain/access';
import type { EntitlementService, PurchaseResult } from '../ports/entitlement-service';
import type { Context } from './context';
import { session } from './session';
import type { AppThunk } from './store';

export type PurchaseOutcome = PurchaseResult['outcome'];

const entitlementService = async ({ services, user }: Context) =>
  services.createEntitlementService(await user(), services.clock);

const remember =
  (entitlement: Entitlement): AppThunk =>
  async (dispatch, getState, { services, user }) => {
    const known = getState().session.entitlement;
    if (known.active === entitlement.active && known.expiresAt === entitlement.expiresAt) return;
    await writeEntitlement(
      await user(),
      entitlement,
      new Date(services.clock.now().epochMs).toISOString(),
    );
    dispatch(session.actions.entitlementChanged(entitlement));
  };

export const checkEntitlement = (): AppThunk => async (dispatch, _getState, context) => {
  try {
    const service = await entitlementService(context);
    await dispatch(remember(await service.getEntitlement()));
  } catch {
    // The last known entitlement stands.
  }
};

const transact =
  (
    ask: (service: EntitlementService) => Promise<PurchaseResult>,
  ): AppThunk<Promise<PurchaseOutcome>> =>
  async (dispatch, _getState, context) => {
    try {
      const result = await ask(await entitlementService(context));
      if (result.outcome === 'completed') await dispatch(remember(result.entitlement));
      return result.outcome;
    } catch {
      return 'failed';
    }
  };

export const subscribe = () => transact((service) => service.purchase(ANNUAL_SUBSCRIPTION));
export const restorePurchases = () => transact((service) => service.restore());

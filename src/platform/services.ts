import { getLocales } from 'expo-localization';

import { localEntitlementService } from '../data/entitlement';
import type { Services } from '../state/services';
import { systemClock } from './clock';
import { deviceFiles } from './files';
import { phone } from './phone';
import { withContentReceipt } from './service-worker/content-receipt';
import { databases } from './sql/databases';
import { deviceVoice } from './voice';

/** The real services, which both entry points start from. */
export function createServices(): Services {
  return {
    databases: withContentReceipt(databases),
    clock: systemClock,
    files: deviceFiles,
    voice: deviceVoice,
    phone,
    region: () => getLocales()[0].regionCode,
    createEntitlementService: localEntitlementService,
  };
}

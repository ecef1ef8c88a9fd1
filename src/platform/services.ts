import { getLocales } from 'expo-localization';

import { localEntitlementService } from '../data/entitlement';
import type { Services } from '../state/services';
import { systemClock } from './clock';
import { deviceFiles } from './files';
import { databases } from './sql/databases';
import { deviceVoice } from './voice';

/** The real services, which both entry points start from. */
export function createServices(): Services {
  return {
    databases,
    clock: systemClock,
    files: deviceFiles,
    voice: deviceVoice,
    region: getLocales()[0].regionCode,
    createEntitlementService: localEntitlementService,
  };
}

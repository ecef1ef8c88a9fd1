import '@expo/metro-runtime';
import 'expo';
import { createElement } from 'react';

import { createServices } from '../src/platform/services';
import { start } from '../src/start';
import { fakePhone } from '../test/fake-phone';
import { movableClock } from './movable-clock';
import { Panel } from './panel/panel';
import { stagedPurchases } from './staged-purchases';

const real = createServices();
const clock = movableClock(real.clock);
const purchases = stagedPurchases();
// A browser has no reminders or app lock. Open /?phone to try their screens.
const phone = !real.phone && new URLSearchParams(location.search).has('phone') ? fakePhone() : null;

start(
  require.context('../src/app'),
  {
    ...real,
    clock,
    phone: phone ?? real.phone,
    createEntitlementService: (user) =>
      purchases.around(real.createEntitlementService(user, clock)),
  },
  () => createElement(Panel, { clock, purchases, phone }),
);

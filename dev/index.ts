import '@expo/metro-runtime';
import { createElement } from 'react';

import { createServices } from '../src/platform/services';
import { start } from '../src/start';
import { movableClock } from './movable-clock';
import { Panel } from './panel/panel';
import { stagedPurchases } from './staged-purchases';

const real = createServices();
const clock = movableClock(real.clock);
const purchases = stagedPurchases();

start(
  require.context('../src/app'),
  {
    ...real,
    clock,
    createEntitlementService: (user) =>
      purchases.around(real.createEntitlementService(user, clock)),
  },
  () => createElement(Panel, { clock, purchases }),
);

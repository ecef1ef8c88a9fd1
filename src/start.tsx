import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps, ComponentType } from 'react';
import { Provider } from 'react-redux';

import { AppLock } from './shell/app-lock';
import { Shell } from './shell/shell';
import { followClock, openSession } from './state/boot';
import type { Services } from './state/services';
import { createStore } from './state/store';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

const FIRST_ROUTES = ['./_layout.tsx', './(tabs)/_layout.tsx', './(tabs)/index.tsx'];

/** `Overlay` is drawn over the app, and can use its store. */
export function start(routes: Routes, services: Services, Overlay?: ComponentType) {
  void preventAutoHideAsync();
  // In a browser, the router would fetch these one after another.
  void Promise.allSettled(FIRST_ROUTES.map((route) => routes(route)));
  const store = createStore(services);
  store.dispatch(followClock());
  void store.dispatch(openSession());
  const { phone } = services;
  if (phone) {
    void import('./state/reminders-sync').then((sync) => sync.followReminders(store, phone));
  }

  registerRootComponent(function App() {
    const screens = <ExpoRoot context={routes} />;
    return (
      <Provider store={store}>
        <Shell>{phone ? <AppLock phone={phone}>{screens}</AppLock> : screens}</Shell>
        {Overlay && <Overlay />}
      </Provider>
    );
  });
}

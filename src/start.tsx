import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps, ComponentType } from 'react';
import { Provider } from 'react-redux';

import { Shell } from './shell/shell';
import { followClock, openSession } from './state/boot';
import type { Services } from './state/services';
import { createStore } from './state/store';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

/** `Overlay` is drawn over the app, and can use its store. */
export function start(routes: Routes, services: Services, Overlay?: ComponentType) {
  void preventAutoHideAsync();
  const store = createStore(services);
  store.dispatch(followClock());
  void store.dispatch(openSession());

  registerRootComponent(function App() {
    return (
      <Provider store={store}>
        <Shell>
          <ExpoRoot context={routes} />
        </Shell>
        {Overlay && <Overlay />}
      </Provider>
    );
  });
}

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { createAppModel } from './state/appModel';
import type { AppServices } from './state/appServices';
import { AppModelContext } from './state/hooks';

const routes = require.context('../app');

/** Starts the app on `services`. Each entry point calls it once. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  const model = createAppModel(services);

  registerRootComponent(function App(): ReactElement {
    return (
      <AppModelContext value={model}>
        <ExpoRoot context={routes} />
      </AppModelContext>
    );
  });
}

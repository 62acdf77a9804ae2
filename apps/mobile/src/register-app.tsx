import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AdaptersContext } from './common/adapters-context';
import type { Adapters } from './ports';

const routes = require.context('../app', true, /\.tsx$/);

/** Starts the app with the adapters that its entry point chose. */
export function registerApp(adapters: Adapters): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} />
    </AdaptersContext>
  ));
}

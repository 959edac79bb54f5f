import '../theme/tailwind.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '../services';
import { createRuntime } from './create-runtime';
import { Routes } from './Routes';
import { RuntimeContext } from './use-runtime';

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  registerRootComponent(() => (
    <RuntimeContext value={runtime}>
      <Routes />
    </RuntimeContext>
  ));
}

import '../theme/tailwind.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '../services';
import { createRuntime } from './create-runtime';
import { Routes } from './Routes';
import { RuntimeProvider } from './RuntimeProvider';

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  registerRootComponent(() => (
    <RuntimeProvider runtime={runtime}>
      <Routes />
    </RuntimeProvider>
  ));
}

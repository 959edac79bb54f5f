import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

const routeFiles = require.context('../../app');

/** In a file of its own, so that Fast Refresh reloads a route without starting the app again. */
export function Routes(): ReactNode {
  return <ExpoRoot context={routeFiles} />;
}

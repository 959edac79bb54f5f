import { join } from 'node:path';
import type { Schedule } from '@meanwhile/core';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import axios from 'axios';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { Dimensions } from 'react-native';
import { createStore, useStore } from 'zustand';
import { createRuntime, type Runtime } from '../src/runtime/create-runtime';
import { RuntimeProvider } from '../src/runtime/RuntimeProvider';
import { createFakeServer, type FakeServer, SIGN_IN_REPLY } from './fake-server';
import { createFakeServices, type FakeServices } from './fake-services';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
export const LAUNCH_AT = Date.parse('2027-03-01T17:00:00Z');

type Options = {
  url?: string;
  schedules?: Schedule[];
  /** Hand in an earlier launch's services to start again with what it stored. */
  services?: FakeServices;
  server?: FakeServer;
  /** As the fake server's `USER`. */
  signedIn?: boolean;
  /** Starts at the Sign-in screen that a new install shows once. */
  freshInstall?: boolean;
  online?: boolean;
  window?: { width: number; height: number };
  now?: number;
  /** Runs before the first screen is drawn. */
  prepare?: (runtime: Runtime) => unknown;
};

/** The whole app on fake services, a fake server and a fake clock. */
export async function launchApp({
  url = '/',
  schedules = [],
  services = createFakeServices(),
  server = createFakeServer(),
  signedIn = false,
  freshInstall = false,
  online = true,
  window = PHONE,
  now = LAUNCH_AT,
  prepare,
}: Options = {}) {
  jest.useFakeTimers({ now });
  Dimensions.set({ window: { ...window, scale: 2, fontScale: 1 } });

  // renderRouter drops every pending timer, so the runtime starts after it and is handed in late.
  const started = createStore<{ runtime?: Runtime }>(() => ({}));
  function WithRuntime({ children }: PropsWithChildren) {
    const value = useStore(started).runtime;
    return value ? <RuntimeProvider runtime={value}>{children}</RuntimeProvider> : null;
  }
  const app = renderRouter(join(__dirname, '../app'), { initialUrl: url, wrapper: WithRuntime });

  function connect(isConnected: boolean) {
    server.reachable = isConnected;
    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected });
  }

  axios.defaults.adapter = server.adapter;
  const runtime = createRuntime(services);
  connect(online);
  await runtime.loaded;
  if (!freshInstall) runtime.welcome.setState({ seen: true });
  if (signedIn) await runtime.account.signIn(SIGN_IN_REPLY);
  await Promise.all(schedules.map((schedule) => runtime.library.save(schedule)));
  await prepare?.(runtime);
  act(() => started.setState({ runtime }));
  await settle();

  function kill() {
    app.unmount();
    jest.clearAllTimers();
    services.lockScreen.loseApp();
  }

  async function setOnline(isConnected: boolean) {
    act(() => connect(isConnected));
    await settle();
  }

  return { runtime, services, server, pathname: () => app.getPathname(), setOnline, kill };
}

/** Lets promises and due timers run, and the screen catch up with them. */
export async function settle(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // A screen that has only now been drawn may have asked the server for something.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Moves the clock on in one jump, and lets it tick once. */
export async function passMinutes(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * 60_000 - 1000);
  await settle(1000);
}

export async function press(name: string | RegExp, role = 'button', scope = screen) {
  fireEvent.press(scope.getByRole(role, { name }));
  await settle();
}

export const answerDialog = (name: string) =>
  press(name, 'button', within(screen.getByTestId('dialog')));

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

import { CommonActions } from "@react-navigation/native";
import { act, render, screen, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/api";
import { App } from "@/App";
import { navigationRef } from "@/navigation/navigationRef";
import type { RootStackParamList } from "@/navigation/routes";
import type { Services } from "@/platform";

import { setUpDevice, type Device, type DeviceOptions } from "./device";

export interface RenderedApp extends Device {
  /** Kills the app and starts it again with only what it had persisted. */
  restart: () => Promise<void>;
}

async function startApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Renders the whole app on the fake backend. */
export async function renderApp(options: DeviceOptions = {}): Promise<RenderedApp> {
  const device = await setUpDevice(options);
  await startApp(device.services);
  return {
    ...device,
    restart: async () => {
      screen.unmount();
      queryClient.clear();
      await startApp(device.services);
    },
  };
}

/** Renders the whole app and opens the route `name`. */
export async function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
  options: DeviceOptions = {},
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
  return app;
}

export function getCurrentRouteName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}

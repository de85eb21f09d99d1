import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { App } from "@/App";
import { createNativeServices } from "@/platform/native/nativeServices";

import { getDevApiUrl } from "./apiAddress";
import { createFakeBackend } from "./fakeBackend";

const services = {
  ...createNativeServices(getDevApiUrl(`http://${Constants.expoConfig?.hostUri}`)),
  ...(process.env.EXPO_PUBLIC_FAKE_API === "1" && createFakeBackend().services),
};

registerRootComponent(() => <App services={services} />);

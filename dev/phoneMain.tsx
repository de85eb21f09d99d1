import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { App } from "@/App";
import { createNativeServices } from "@/platform/native/nativeServices";

import { getDevApiUrl } from "./apiAddress";

const services = createNativeServices(getDevApiUrl(`http://${Constants.expoConfig?.hostUri}`));

registerRootComponent(() => <App services={services} />);

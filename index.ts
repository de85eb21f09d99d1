import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createNativeServices } from "@/platform/native/nativeServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith("https://")) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received ${apiUrl}`);
}

const services = createNativeServices(apiUrl.replace(/\/$/, ""));

registerRootComponent(() => createElement(App, { services }));

import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { App } from "@/App";
import { fileStorage } from "@/platform/native/files";
import { createNativeServices } from "@/platform/native/nativeServices";

import { getDevApiUrl } from "./apiAddress";
import { createFakeBackend } from "./fakeBackend";
import { addPhotoFiles } from "./fakePhotos";

const services = {
  ...createNativeServices(getDevApiUrl(`http://${Constants.expoConfig?.hostUri}`)),
  ...(process.env.EXPO_PUBLIC_FAKE_API === "1" && addPhotoFiles(createFakeBackend(), fileStorage)),
};

registerRootComponent(() => <App services={services} />);

// Imported first: Paper and React Navigation read I18nManager when their modules load.
import { previewDirection } from "./layout";

import { registerRootComponent } from "expo";
import { StyleSheet, View } from "react-native";

import { App } from "@/App";

import { getDevApiUrl } from "../apiAddress";
import { addPhotoFiles } from "../fakePhotos";
import { createBrowserServices } from "./browserServices";
import { fileStorage, loadKeptFiles } from "./files";
import { limitPagerMomentum } from "./pagerMomentum";
import { createPreviewBackend } from "./previewBackend";

const API_KEY = "asimon.dev.api";

/** Returns the `api` query parameter, which is remembered for the tab's later page loads. */
function getApiSetting(): string | null {
  const parameter = new URLSearchParams(location.search).get("api");
  if (parameter) {
    sessionStorage.setItem(API_KEY, parameter);
  }
  return sessionStorage.getItem(API_KEY);
}

const apiSetting = getApiSetting();
const isFakeApi = process.env.EXPO_PUBLIC_FAKE_API === "1" || apiSetting === "fake";
const services = {
  ...createBrowserServices(apiSetting ?? getDevApiUrl(location.href)),
  ...(isFakeApi && addPhotoFiles(createPreviewBackend(), fileStorage)),
};

addEventListener("touchstart", limitPagerMomentum, { capture: true });

// react-native-web resolves start and end styles from the nearest `dir` prop.
const directionProps = { dir: previewDirection };

const styles = StyleSheet.create({ root: { flex: 1 } });

void loadKeptFiles().then(() =>
  registerRootComponent(() => (
    <View {...directionProps} style={styles.root}>
      <App services={services} />
    </View>
  )),
);

import NetInfo from "@react-native-community/netinfo";
import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { I18nManager } from "react-native";

import { createNativeServices } from "@/platform/native/nativeServices";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const services = createNativeServices("https://asimon.example");

it("disallows right-to-left for English, so that a Hebrew phone does not mirror it", () => {
  const allowRTL = jest.spyOn(I18nManager, "allowRTL");
  const forceRTL = jest.spyOn(I18nManager, "forceRTL");

  services.layout.setDirection("ltr");

  expect(allowRTL).toHaveBeenCalledWith(false);
  expect(forceRTL).toHaveBeenCalledWith(false);
});

it("checks reachability against our own server", () => {
  services.reachability.subscribe(jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://asimon.example/health" }),
  );
});

it("sends the socket's token in a header, not in the URL", () => {
  globalThis.WebSocket = jest.fn();

  services.openSocket({ url: "wss://asimon.example/ws", token: "secret" });

  expect(WebSocket).toHaveBeenCalledWith("wss://asimon.example/ws", undefined, {
    headers: { Authorization: "Bearer secret" },
  });
});

it("returns null when the user cancels Google sign-in", async () => {
  jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: "cancelled", data: null });

  await expect(services.googleSignIn.requestIdToken()).resolves.toBeNull();
});

import { act, waitFor } from "@testing-library/react-native";
import { getLocales } from "expo-localization";

import { applyLayoutDirection } from "@/platform/layoutDirection";
import { getDeviceLanguage, usePreferencesStore } from "@/stores/preferencesStore";
import { renderApp } from "@test/support";

describe.each([
  { from: "en", to: "he", direction: "rtl" },
  { from: "he", to: "en", direction: "ltr" },
])("changing the language from $from to $to", ({ from, to, direction }) => {
  async function changeLanguage() {
    const app = await renderApp({ language: from });
    act(() => usePreferencesStore.getState().setUiLanguage(to));
    await waitFor(() => expect(app.services.layout.reloadApp).toHaveBeenCalled());
    await app.restart();
    return app;
  }

  it("reloads once, into the language's direction", async () => {
    const { services } = await changeLanguage();

    expect(services.layout.getDirection()).toBe(direction);
    expect(services.layout.reloadApp).toHaveBeenCalledTimes(1);
  });

  it("keeps the choice across the reload", async () => {
    await changeLanguage();

    expect(usePreferencesStore.getState().uiLanguage).toBe(to);
  });
});

it("does not reload again when a reload left the direction unchanged", async () => {
  const layout = { getDirection: () => "ltr", setDirection: jest.fn(), reloadApp: jest.fn() };

  await applyLayoutDirection(layout, "rtl");
  await applyLayoutDirection(layout, "rtl");

  expect(layout.reloadApp).toHaveBeenCalledTimes(1);
});

it.each([
  ["he", "he"],
  ["iw", "he"],
  ["fr", "en"],
])("maps the device language %s to %s", (languageCode, expected) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ languageCode }]);

  expect(getDeviceLanguage()).toBe(expected);
});

import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { usePreferencesStore } from "@/stores/preferencesStore";
import { createFakeBackend, renderScreen, SAMPLE_USERS } from "@test/support";

import { getUsers } from "../../dev/fake/users";

const user = SAMPLE_USERS.member;

function openSettings(options) {
  return renderScreen("Tabs", { screen: "Settings" }, options);
}

function getSwitch() {
  return screen.getByRole("switch", { name: "Show translated articles" });
}

function getAccount(backend) {
  return getUsers(backend.state).find(({ id }) => id === user.id);
}

async function toggleTranslations() {
  await act(async () => fireEvent.press(getSwitch()));
}

/** Returns services that receive the responses of GET /me only after `release`. */
function holdAccountResponses(backend) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  async function fetch(request) {
    const response = await backend.api.fetch(request);
    if (request.method === "GET" && request.url.endsWith("/me")) await released;
    return response;
  }
  return { services: { fetch }, release };
}

it("keeps a guest's change on the device", async () => {
  const { backend } = await openSettings();

  await toggleTranslations();

  expect(getSwitch()).toBeChecked();
  expect(backend.api.getRequests("PATCH /me")).toEqual([]);
});

it("sends a member's change without overwriting another device's other settings", async () => {
  const { backend } = await openSettings({ user });
  getAccount(backend).topics = ["arts"];

  await toggleTranslations();

  await waitFor(() =>
    expect(getAccount(backend)).toMatchObject({ translationsOn: true, topics: ["arts"] }),
  );
});

it("takes another device's change on return to the foreground", async () => {
  const { backend } = await openSettings({ user });
  await act(async () => focusManager.setFocused(false));
  getAccount(backend).translationsOn = true;

  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(getSwitch()).toBeChecked());
});

it("sends an offline change after a restart and a reconnection", async () => {
  const { backend, restart } = await openSettings({ user });
  await act(async () => backend.setOnline(false));
  await toggleTranslations();
  await restart();

  await act(async () => backend.setOnline(true));

  await waitFor(() => expect(getAccount(backend).translationsOn).toBe(true));
});

it("keeps a change that is newer than the account's response", async () => {
  const backend = createFakeBackend();
  const { services, release } = holdAccountResponses(backend);
  await openSettings({ user, backend, services });
  await toggleTranslations();

  await act(async () => release());

  await waitFor(() => expect(getAccount(backend).translationsOn).toBe(true));
  expect(getSwitch()).toBeChecked();
});

it("reloads the app right to left when Hebrew is chosen", async () => {
  const { backend, services } = await renderScreen("LanguageSettings", undefined, { user });

  await act(async () => fireEvent.press(screen.getByRole("radio", { name: "עברית" })));

  await waitFor(() => expect(services.layout.reloadApp).toHaveBeenCalledTimes(1));
  expect(getAccount(backend).uiLanguage).toBe("he");
});

it("applies topics when they are saved", async () => {
  await renderScreen("TopicSettings", undefined);
  fireEvent.press(screen.getByRole("checkbox", { name: "Arts" }));

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Save" })));

  expect(usePreferencesStore.getState().topics).toContain("arts");
});

it("does not save an empty choice of topics", async () => {
  await renderScreen("TopicSettings", undefined, { user: { ...user, topics: ["health"] } });

  fireEvent.press(screen.getByRole("checkbox", { name: "Health" }));

  expect(screen.getByRole("button", { name: "Pick at least one topic" })).toBeDisabled();
});

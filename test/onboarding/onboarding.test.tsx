import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { getCurrentRouteName, renderApp } from "@test/support";

import { usePreferencesStore } from "@/stores/preferencesStore";

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function openAgeStep() {
  const app = await renderApp({ isOnboardingComplete: false });
  await pressControl("button", "Continue");
  return app;
}

async function openTopicsStep() {
  const app = await openAgeStep();
  await pressControl("button", "I'm 16 or older");
  return app;
}

it("keeps the chosen language after the direction reload", async () => {
  const app = await renderApp({ isOnboardingComplete: false });
  await pressControl("radio", "עברית");
  await waitFor(() => expect(app.services.layout.reloadApp).toHaveBeenCalled());

  await app.restart();

  expect(screen.getByRole("radio", { name: "עברית" })).toBeChecked();
  expect(screen.getByRole("button", { name: "המשך" })).toBeOnTheScreen();
});

it("stops a person under 16", async () => {
  await openAgeStep();

  await pressControl("button", "I'm under 16");

  expect(screen.getByText("See you when you're 16")).toBeOnTheScreen();
  expect(usePreferencesStore.getState().isAgeConfirmed).toBe(false);
});

it("opens the rules before onboarding is complete", async () => {
  await openAgeStep();

  await pressControl("button", "Community rules");

  expect(getCurrentRouteName()).toBe("Rules");
});

it("disables Start reading when the last topic is deselected", async () => {
  await openTopicsStep();
  await pressControl("checkbox", "Health");

  await pressControl("checkbox", "Health");

  expect(screen.getByRole("button", { name: "Start reading" })).toBeDisabled();
});

it("opens the feed with the chosen topics", async () => {
  await openTopicsStep();
  await pressControl("checkbox", "Health");
  await pressControl("checkbox", "Arts");

  await pressControl("button", "Start reading");

  expect(getCurrentRouteName()).toBe("Feed");
  expect(usePreferencesStore.getState().topics).toEqual(["health", "arts"]);
});

it("resumes at the topics step after a restart", async () => {
  const app = await openTopicsStep();
  await pressControl("checkbox", "Health");

  await app.restart();

  expect(screen.getByRole("checkbox", { name: "Health" })).toBeChecked();
});

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { usePreferencesStore } from "@/stores/preferencesStore";
import { useSessionStore } from "@/stores/sessionStore";
import { createFakeBackend, renderApp, SAMPLE_USERS } from "@test/support";

import { createUser, getUsers } from "../../dev/fake/users";
import { openSignIn, submitName, verifyEmail, waitForOrigin } from "./signInSteps";

const EMAIL = "reader@example.com";

async function verifyAccount(fields) {
  const backend = createFakeBackend();
  if (fields) {
    getUsers(backend.state).push(createUser({ id: "reader", email: EMAIL, ...fields }));
  }
  const app = await openSignIn({}, { backend });
  await verifyEmail(backend, EMAIL);
  return app;
}

describe("a new account", () => {
  it("gets the typed name and the guest's choices", async () => {
    await verifyAccount();

    await submitName("  Tamar  Gal ");

    await waitForOrigin();
    expect(useSessionStore.getState().user).toMatchObject({
      displayName: "Tamar Gal",
      topics: SAMPLE_USERS.member.topics,
    });
  });

  it("is asked for its name again after the app is killed", async () => {
    const app = await verifyAccount();
    await screen.findByLabelText("Name");

    await app.restart();
    await submitName("Tamar");

    await waitForOrigin();
  });

  it("names the rule that a refused name breaks", async () => {
    const { backend } = await verifyAccount();
    const details = { ruleId: "impersonation" };
    backend.api.setFault("PATCH /me", {
      type: "refuse",
      status: 422,
      code: "content_rejected",
      details,
    });

    await submitName("Asimon Team");

    expect(await screen.findByText(/Impersonation/)).toBeOnTheScreen();
  });
});

it("replaces the guest's choices with an existing account's settings", async () => {
  await verifyAccount({ displayName: "Tamar", topics: ["arts"], translationsOn: true });

  await waitForOrigin();
  expect(usePreferencesStore.getState()).toMatchObject({ topics: ["arts"], translationsOn: true });
});

it("does not ask a suspended account for a name", async () => {
  await verifyAccount({ suspensionRuleId: "hate" });

  await waitForOrigin();
  expect(useSessionStore.getState().user.email).toBe(EMAIL);
});

it("offers sign-in when the session expires", async () => {
  const { backend } = await renderApp({ user: SAMPLE_USERS.member });

  await act(async () => backend.socket.dropConnections(4401));
  fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));

  expect(await screen.findByText("Sign in again")).toBeOnTheScreen();
});

describe("a deleted account", () => {
  const restorableUntil = "2030-01-08T12:00:00.000Z";

  it("is restored when the user confirms", async () => {
    await verifyAccount({ restorableUntil });

    fireEvent.press(await screen.findByRole("button", { name: "Restore my account" }));
    await submitName("Tamar");

    await waitForOrigin();
    expect(useSessionStore.getState().user.restorableUntil).toBeNull();
  });

  it("keeps no session when the user declines", async () => {
    const { backend } = await verifyAccount({ restorableUntil });

    fireEvent.press(await screen.findByRole("button", { name: "Leave it deleted" }));

    await waitFor(() => expect(backend.state.sessions).toEqual([]));
    expect(useSessionStore.getState().user).toBeNull();
  });
});

describe("Google", () => {
  const GOOGLE_BUTTON = { name: "Continue with Google" };

  const openWithGoogle = (googleSignIn) => openSignIn({}, { services: { googleSignIn } });

  it("signs in with the ID token", async () => {
    await openWithGoogle({ isConfigured: true, requestIdToken: async () => "dana@example.com" });

    fireEvent.press(await screen.findByRole("button", GOOGLE_BUTTON));

    await waitForOrigin();
  });

  it("shows no error when the user cancels", async () => {
    const requestIdToken = jest.fn(async () => null);
    await openWithGoogle({ isConfigured: true, requestIdToken });

    fireEvent.press(await screen.findByRole("button", GOOGLE_BUTTON));

    await waitFor(() => expect(requestIdToken).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByRole("button", GOOGLE_BUTTON)).toBeEnabled());
    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("is not offered by a build without a client id", async () => {
    const { backend } = await openWithGoogle({ isConfigured: false });

    await waitFor(() => expect(backend.api.getRequests("GET /capabilities")).not.toEqual([]));
    expect(screen.queryByRole("button", GOOGLE_BUTTON)).toBeNull();
  });
});

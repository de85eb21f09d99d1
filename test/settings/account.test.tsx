import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { expireSession } from "@/api/session";
import { getInsightDraft, setInsightDraft } from "@/features/insight/insightDraftStore";
import { useSessionStore } from "@/stores/sessionStore";
import { getCurrentRouteName, pressButton, renderScreen, SAMPLE_USERS } from "@test/support";

const user = SAMPLE_USERS.member;

function openSettings(options) {
  return renderScreen("Tabs", { screen: "Settings" }, options);
}

function isSignedIn() {
  return useSessionStore.getState().user !== null;
}

describe("the settings list", () => {
  it("offers a guest sign-in instead of the account's rows", async () => {
    await openSettings();

    expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Export my data" })).toBeNull();
  });

  it("hides the review queue from a member", async () => {
    await openSettings({ user });

    expect(screen.queryByRole("button", { name: "Review queue" })).toBeNull();
  });

  it("opens the review queue for a moderator", async () => {
    await openSettings({ user: SAMPLE_USERS.moderator });

    await pressButton("Review queue");

    expect(getCurrentRouteName()).toBe("ModerationQueue");
  });

  it("shows the server's contact address", async () => {
    await openSettings();

    expect(await screen.findByText("hello@example.com")).toBeOnTheScreen();
  });
});

describe("export", () => {
  it("offers the server's JSON through the share sheet", async () => {
    const { services } = await openSettings({ user });

    await pressButton("Export my data");

    await waitFor(() => expect(services.sharing.shareJsonFile).toHaveBeenCalled());
    const [{ json }] = services.sharing.shareJsonFile.mock.lastCall;
    expect(JSON.parse(json).profile.email).toBe(user.email);
  });

  it("shows the cause of a failure", async () => {
    const { backend } = await openSettings({ user });
    backend.api.setFault("GET /export", { type: "fail" });

    await pressButton("Export my data");

    expect(await screen.findByRole("status")).toHaveTextContent(/connection/);
  });
});

describe("sign-out", () => {
  it("works offline", async () => {
    const { backend } = await openSettings({ user });
    await act(async () => backend.setOnline(false));

    await pressButton("Sign out");
    await pressButton("Sign out");

    await waitFor(() => expect(isSignedIn()).toBe(false));
  });

  it("deletes the downloaded photos", async () => {
    const clearDiskCache = jest.spyOn(Image, "clearDiskCache");
    await openSettings({ user });

    await pressButton("Sign out");
    await pressButton("Sign out");

    await screen.findByText("You're signed out.");
    expect(clearDiskCache).toHaveBeenCalled();
  });

  it("clears the data of an account whose session has expired", async () => {
    await openSettings({ user });
    await act(() => expireSession(useSessionStore.getState().token));

    await pressButton("Sign out");
    await pressButton("Sign out");

    await screen.findByText("You're signed out.");
    expect(useSessionStore.getState().accountId).toBeNull();
  });

  it("warns about unsent writing, and keeps it on cancel", async () => {
    await openSettings({ user });
    setInsightDraft("article", "An unsent insight");

    await pressButton("Sign out");
    expect(screen.getByText(/hasn't been sent yet/)).toBeOnTheScreen();
    await pressButton("Cancel");

    expect(getInsightDraft("article")).toBe("An unsent insight");
  });

  it("keeps this session when the other devices cannot be signed out", async () => {
    const { backend } = await openSettings({ user });
    backend.api.setFault("DELETE /auth/sessions", { type: "fail" });

    await pressButton("Sign out on all devices");
    await pressButton("Sign out");

    expect(await screen.findByRole("status")).toHaveTextContent(/connection/);
    expect(isSignedIn()).toBe(true);
  });
});

describe("deletion", () => {
  it("sends nothing when the user cancels", async () => {
    const { backend } = await renderScreen("DeleteAccount", undefined, { user });

    await pressButton("Delete my account");
    await pressButton("Cancel");

    expect(backend.api.getRequests("DELETE /me")).toEqual([]);
  });

  it("clears the device and says how to restore the account", async () => {
    await renderScreen("DeleteAccount", undefined, { user });

    await pressButton("Delete my account");
    await pressButton("Delete account");

    expect(await screen.findByText(/seven days to restore it/)).toBeOnTheScreen();
    expect(useSessionStore.getState().accountId).toBeNull();
  });

  it("keeps the session and shows the cause when the request fails", async () => {
    const { backend } = await renderScreen("DeleteAccount", undefined, { user });
    backend.api.setFault("DELETE /me", { type: "fail" });

    await pressButton("Delete my account");
    await pressButton("Delete account");

    expect(await screen.findByRole("alert")).toHaveTextContent(/connection/);
    expect(isSignedIn()).toBe(true);
  });
});

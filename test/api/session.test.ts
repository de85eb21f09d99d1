import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { callApi, queryClient, RequestCancelledError, signOut } from "@/api";
import { restoreSession } from "@/api/session";
import { createAccountStore, hasUnsentWriting } from "@/stores/accountStore";
import { useSessionStore } from "@/stores/sessionStore";
import { SAMPLE_USERS, setUpDevice, signInAs } from "@test/support";

const { member, otherMember } = SAMPLE_USERS;

const useDraftStore = createAccountStore(
  { name: "testDraft", hasUnsentWriting: ({ text }) => text !== "" },
  () => ({ text: "" }),
);

const getMe = () => callApi((api) => api.GET("/me"));

async function setUpWithDraft(user) {
  const device = await setUpDevice({ user });
  useDraftStore.setState({ text: "An unsent sentence" });
  return device;
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it("keeps the token out of AsyncStorage", async () => {
  await setUpDevice({ user: member });

  expect(await readStorage()).not.toContain(useSessionStore.getState().token);
});

it("ignores a token that an earlier installation left in the keychain", async () => {
  const { services } = await setUpDevice();
  await services.tokenStorage.setToken("stale-token");

  await restoreSession();

  expect(useSessionStore.getState().token).toBeNull();
});

it("keeps a guest's draft when the guest signs in", async () => {
  const { backend } = await setUpWithDraft(undefined);

  await signInAs(backend, member);

  expect(hasUnsentWriting()).toBe(true);
});

describe("signing out", () => {
  it("leaves neither the account's text nor its email in storage", async () => {
    await setUpWithDraft(member);

    await signOut();

    expect(await readStorage()).not.toMatch(/An unsent sentence|dana@example\.com/);
  });

  it("deletes the account's files", async () => {
    const { services } = await setUpDevice({ user: member });

    await signOut();

    expect(services.fileStorage.deleteAllFiles).toHaveBeenCalled();
  });

  it("revokes the session on the server", async () => {
    const { backend } = await setUpDevice({ user: member });

    await signOut();

    await waitFor(() => expect(backend.state.sessions).toEqual([]));
  });

  it("works offline", async () => {
    const { backend, services } = await setUpDevice({ user: member });
    backend.setOnline(false);

    await signOut();

    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  it("withholds a response in flight from the next account", async () => {
    const { backend } = await setUpDevice({ user: member });
    let respond;
    const until = new Promise((resolve) => (respond = resolve));
    backend.api.setFault("GET /me", { type: "delay", until });
    const request = getMe();
    const prefetch = queryClient.prefetchQuery({ queryKey: ["me"], queryFn: () => request });

    await signOut();
    await signInAs(backend, otherMember);
    respond();
    await prefetch;

    await expect(request).rejects.toBeInstanceOf(RequestCancelledError);
    expect(queryClient.getQueryData(["me"])).toBeUndefined();
  });
});

describe("an expired session", () => {
  async function setUpExpiredSession() {
    const device = await setUpWithDraft(member);
    device.backend.state.sessions = [];
    await expect(getMe()).rejects.toMatchObject({ status: 401 });
    return device;
  }

  it("makes the user a guest", async () => {
    await setUpExpiredSession();

    expect(useSessionStore.getState()).toMatchObject({ user: null, token: null });
  });

  it("keeps drafts for the same account", async () => {
    const { backend } = await setUpExpiredSession();

    await signInAs(backend, member);

    expect(useDraftStore.getState().text).toBe("An unsent sentence");
  });

  it("clears drafts and cached data for another account", async () => {
    const { backend } = await setUpExpiredSession();
    queryClient.setQueryData(["journal"], ["An entry"]);

    await signInAs(backend, otherMember);

    expect(useDraftStore.getState().text).toBe("");
    expect(queryClient.getQueryData(["journal"])).toBeUndefined();
  });
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { useSignInStore } from "@/features/signIn/signInStore";
import { useSessionStore } from "@/stores/sessionStore";
import { SAMPLE_USERS } from "@test/support";

import {
  enterCode,
  openSignIn,
  submitEmail,
  verifyEmail,
  waitForOrigin,
  waitForSentCode,
} from "./signInSteps";

const { member } = SAMPLE_USERS;

async function openCodeStep(request) {
  const app = await openSignIn(request);
  submitEmail(member.email);
  Object.assign(await waitForSentCode(app.backend), { code: "012345" });
  return app;
}

it("resumes the action that opened sign-in", async () => {
  const onSignedIn = jest.fn();
  const { backend } = await openSignIn({ onSignedIn });

  await verifyEmail(backend, member.email);

  await waitForOrigin();
  expect(onSignedIn).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "android") {
  it("returns from the code to the email on the back button", async () => {
    await openCodeStep();

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.getByLabelText("Email")).toHaveDisplayValue(member.email);
  });
}

it("trims and lowercases a pasted email", async () => {
  const { backend } = await openSignIn();

  submitEmail(" \u200FDana@Example.com\n");

  expect(await waitForSentCode(backend)).toMatchObject({ email: "dana@example.com" });
});

it("explains an incomplete email without sending it", async () => {
  const { backend } = await openSignIn();

  submitEmail("dana@example");

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(backend.api.getRequests("POST /auth/email")).toEqual([]);
});

it("keeps the email when the server refuses to send a code", async () => {
  const { backend } = await openSignIn();
  backend.api.setFault("POST /auth/email", { type: "refuse", status: 429, code: "rate_limited" });

  submitEmail(member.email);

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(member.email);
});

it("says that sign-in is unavailable while the server is unreachable", async () => {
  const { backend } = await openSignIn();

  act(() => backend.setOnline(false));

  expect(screen.getByText(/Sign-in is unavailable/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send code" })).toBeDisabled();
});

it("accepts a pasted code with spaces, a newline and a leading zero", async () => {
  await openCodeStep();

  await enterCode(" 012 345\n");

  await waitForOrigin();
  expect(useSessionStore.getState().user.id).toBe(member.id);
});

it("uses no try for an incomplete code", async () => {
  const { backend } = await openCodeStep();

  await enterCode("01234");
  await enterCode("012345");

  await waitForOrigin();
  expect(backend.api.getRequests("POST /auth/verify")).toHaveLength(1);
});

it("clears a wrong code and shows the remaining tries", async () => {
  await openCodeStep();

  await enterCode("999999");

  expect(await screen.findByText(/You have 4 more tries/)).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

it("retries the same code after a network failure", async () => {
  const { backend } = await openCodeStep();
  backend.api.setFault("POST /auth/verify", { type: "fail" });
  await enterCode("012345");
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  backend.api.clearFault("POST /auth/verify");

  fireEvent.press(retryButton);

  await waitForOrigin();
});

it("sends a new code once the countdown has ended", async () => {
  const app = await openCodeStep();
  expect(screen.getByText(/Send a new code in/)).toBeOnTheScreen();
  act(() => useSignInStore.setState({ codeSentAt: Date.now() - 60_000 }));

  fireEvent.press(screen.getByRole("button", { name: "Send a new code" }));

  await screen.findByText("We sent a new code.");
  expect(app.backend.api.getRequests("POST /auth/email")).toHaveLength(2);
});

it("resumes code entry after the app is killed, and returns to the first screen", async () => {
  const app = await openCodeStep({ keptText: "insight" });

  await app.restart();

  expect(screen.getByText("Your insight is kept while you sign in.")).toBeOnTheScreen();
  await enterCode("012345");
  await waitForOrigin();
});

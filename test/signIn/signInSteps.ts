import { act, fireEvent, renderHook, screen, waitFor } from "@testing-library/react-native";

import { useRequireSignIn } from "@/features/signIn";
import { getCurrentRouteName, renderScreen } from "@test/support";

import { getSentCodes } from "../../dev/fake/auth";

export const ORIGIN_ROUTE = "Rules";

/** Renders the app for a guest, and opens sign-in from `ORIGIN_ROUTE`. */
export async function openSignIn(request = {}, options = {}) {
  const { result, unmount } = renderHook(useRequireSignIn);
  const requireSignIn = result.current;
  unmount();
  const app = await renderScreen(ORIGIN_ROUTE, undefined, options);
  await act(async () => void requireSignIn(request));
  return app;
}

export function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
}

export async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), code);
}

export async function waitForSentCode(backend) {
  await screen.findByLabelText("6-digit code");
  return getSentCodes(backend.state).at(-1);
}

export async function verifyEmail(backend, email) {
  submitEmail(email);
  await enterCode((await waitForSentCode(backend)).code);
}

export async function submitName(displayName) {
  fireEvent.changeText(await screen.findByLabelText("Name"), displayName);
  fireEvent.press(screen.getByRole("button", { name: "Continue" }));
}

export function waitForOrigin() {
  return waitFor(() => expect(getCurrentRouteName()).toBe(ORIGIN_ROUTE));
}
